import {removeMember} from '../../../src/store/sharingActions';
import {restartApp} from '../../support/renderApp';
import {
  familyOnScreen,
  sees,
  seesLabel,
  until,
} from '../../support/sharing/screens';
import {rollsIn} from '../../support/store';
import {goBack, settle, tap} from '../../support/user';

const {openAsMember} = familyOnScreen();

async function openAsRemoved() {
  const phone = await openAsMember();
  const {ann, cloud} = phone;
  await settle(() => removeMember(ann.app, ann.home.id, cloud.uid!));
  await sees('No longer shared with you');
  await tap(/open Household$/);
  return phone;
}

test('a removed member is told what happened', async () => {
  await openAsRemoved();
  await sees(/^The owner removed you or stopped sharing/);
});

test('a removed member can keep a private copy', async () => {
  const {app} = await openAsRemoved();
  await tap('Keep a private copy');
  await tap('Keep');
  await goBack();
  await seesLabel(/^Main bath, 10 rolls/);
  expect(app.getState().sharing.size).toBe(0);
});

test('a removed member can delete their copy', async () => {
  await openAsRemoved();
  await tap('Delete from this phone');
  await tap('Delete');
  await sees('Get started');
});

test('a phone that lost its account sends what it logged once it scans a new invite', async () => {
  const {ann, bath, cloud, services} = await openAsMember();
  cloud.uid = undefined;
  await restartApp(services);
  await sees('Scan a new invite');
  await tap('Use one roll in Main bath');

  await tap(/open Household$/);
  await tap('Join again');
  await settle(async () => services.camera.scan(await ann.invite()));
  await tap('Join');

  await until(() => expect(rollsIn(ann.app, bath)).toBe(9));
});
