import type {DateTimePickerProps} from '../../src/types/services';
import {createFakeView} from './view';

export function fakeDateTimePicker() {
  const view = createFakeView<DateTimePickerProps>();

  function openPicker() {
    const props = view.props();
    if (!props) {
      throw new Error('No date or time picker is open');
    }
    return props;
  }

  return Object.assign(view.View, {
    props: view.props,
    /** Takes a local time, such as `2027-03-01T12:00`. */
    pick: (moment: string | Date) => openPicker().onPick(new Date(moment)),
  });
}
