import {screen} from '@testing-library/react-native';
import {addUsedRoom, daily} from '../support/history';
import {renderTab} from '../support/renderTab';
import {fill, tap} from '../support/user';

test('check 11: the suggestion names a sale five days before the run-out date', async () => {
  await renderTab('Calendar', app =>
    addUsedRoom(app, daily(1, 28), {rolls: 10}),
  );

  await tap('Monday, March 15, 2027');
  await tap('Add sale');
  await fill('Store', 'FreshWay');
  await tap('Save');

  expect(screen.getByText(/Main bath runs out on Sat, Mar 20/)).toBeVisible();
  expect(screen.getByText('Stock up on Mon, Mar 15')).toBeVisible();
  expect(
    screen.getByText('In the sale at FreshWay, until Mar 15'),
  ).toBeVisible();
});
