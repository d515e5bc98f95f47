import {screen} from '@testing-library/react-native';
import {renderTab} from '../support/renderTab';
import {addLowBath, addSixPack} from '../support/shopping';
import {homeIn} from '../support/store';
import {choose, fill, openTab, tap} from '../support/user';

test('check 5: checking off 2 packs of 6 at 9.00 refills the room and records the purchase', async () => {
  const {app} = await renderTab('List', home => {
    addSixPack(home, {usualPrice: undefined});
    addLowBath(home, {rolls: 2});
  });

  await tap('Check off Main bath');
  await choose('Cloudsoft Quilted');
  await fill('Packs', '2');
  await fill('Rolls per pack', '6');
  await fill('Price paid', '9.00');
  await tap('Save');

  expect(screen.getByText('All stocked.')).toBeOnTheScreen();
  expect([...homeIn(app).items.values()]).toMatchObject([{state: 'bought'}]);
  await openTab('Home');
  expect(screen.getByText('14 rolls')).toBeOnTheScreen();
  await openTab('List');
  await tap('Purchases');
  expect(screen.getByText(/^\$0\.75 a roll/)).toBeOnTheScreen();
});
