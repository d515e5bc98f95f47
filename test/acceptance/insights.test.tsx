import {screen} from '@testing-library/react-native';
import {addPurchase} from '../../src/store/purchaseActions';
import {addRoom} from '../../src/store/roomActions';
import {renderTab} from '../support/renderTab';

test('check 10: with purchases in two months, monthly spend shows two correct totals', async () => {
  await renderTab('Insights', app => {
    const roomId = addRoom(app, {name: 'Main bath', rolls: 8, threshold: 4});
    const pack = {roomId, packs: 1, rollsPerPack: 6};
    addPurchase(app, {...pack, day: '2027-02-03', pricePaid: 9000});
    addPurchase(app, {...pack, day: '2027-02-28', pricePaid: 4500});
    addPurchase(app, {...pack, day: '2027-03-01', pricePaid: 18_990});
  });

  expect(screen.getByRole('heading', {name: 'Monthly spend'})).toBeVisible();
  expect(screen.getByLabelText('February 2027, $13.50')).toBeVisible();
  expect(screen.getByLabelText('March 2027, $18.99')).toBeVisible();
});
