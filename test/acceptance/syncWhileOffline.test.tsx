import {logUse} from '../../src/store/stockActions';
import {familyOnScreen, seesLabel, until} from '../support/sharing/screens';
import {rollsIn} from '../support/store';
import {settle, tap} from '../support/user';

const {openAsMember} = familyOnScreen();

test('check 8: a log made in airplane mode and one made online add up on both phones', async () => {
  const {ann, bath, services} = await openAsMember();
  await settle(() => services.network.setOnline(false));
  await tap('Use one roll in Main bath');
  await settle(() => logUse(ann.app, bath));
  await seesLabel(/^Main bath, 9 rolls/);

  await settle(() => services.network.setOnline(true));

  await seesLabel(/^Main bath, 8 rolls/);
  await until(() => expect(rollsIn(ann.app, bath)).toBe(8));
});
