import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import {App} from '../../App';
import {standIns} from '../standIns';
import {offerControls} from './controls';

// The bottom sheet's input calls this, and react-native-web has only its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

const root = createRoot(document.getElementById('root')!);
root.render(<App services={standIns} />);
offerControls(() => root.unmount());
