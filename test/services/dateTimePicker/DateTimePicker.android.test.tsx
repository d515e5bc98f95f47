import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {DateTimePicker} from '../../../src/services/dateTimePicker/DateTimePicker.android';

const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
const dismiss = jest
  .spyOn(DateTimePickerAndroid, 'dismiss')
  .mockResolvedValue(true);
const dialog = () => open.mock.lastCall[0];

function picker(props = {}) {
  return (
    <DateTimePicker
      mode="date"
      value={new Date(2027, 2, 1)}
      onPick={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

test('a redraw of the form does not reopen the dialog', () => {
  render(picker());

  screen.rerender(picker());

  expect(open).toHaveBeenCalledTimes(1);
});

test('the picked date goes to the latest handler', () => {
  const onPick = jest.fn();
  render(picker());
  screen.rerender(picker({onPick}));

  dialog().onValueChange({}, new Date(2027, 2, 9));

  expect(onPick).toHaveBeenCalledWith(new Date(2027, 2, 9));
});

test('dismissing the dialog cancels', () => {
  const onCancel = jest.fn();
  render(picker({onCancel}));

  dialog().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the dialog closes when the picker is unmounted', () => {
  render(picker({mode: 'time'}));

  screen.unmount();

  expect(dismiss).toHaveBeenCalledWith('time');
});
