// For TypeScript. Metro picks the .android or .ios file, which share this type.
export {DateTimePicker} from './DateTimePicker.ios';
