import NativePicker from '@react-native-community/datetimepicker';
import {ThemeProvider} from '@rneui/themed';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DateTimePicker} from '../../../src/services/dateTimePicker/DateTimePicker.ios';

function showPicker(props = {}) {
  const handlers = {onPick: jest.fn(), onCancel: jest.fn()};
  render(
    <DateTimePicker
      mode="date"
      title="Sale starts"
      value={new Date(2027, 2, 1)}
      {...handlers}
      {...props}
    />,
    {wrapper: ThemeProvider},
  );
  return handlers;
}

const choose = date =>
  fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, date);
const press = name => fireEvent.press(screen.getByRole('button', {name}));

test('Done picks the chosen date', () => {
  const {onPick} = showPicker();

  choose(new Date(2027, 2, 9));
  press('Done');

  expect(onPick.mock.calls).toEqual([[new Date(2027, 2, 9)]]);
});

test('Cancel drops the chosen date', () => {
  const {onPick, onCancel} = showPicker();

  choose(new Date(2027, 2, 9));
  press('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

test.each([
  ['minimumDate', new Date(2027, 2, 5)],
  ['maximumDate', new Date(2027, 1, 20)],
])('Done never picks a date beyond %s', (limit, date) => {
  const {onPick} = showPicker({[limit]: date});

  press('Done');

  expect(onPick).toHaveBeenCalledWith(date);
});
