import {screen} from '@testing-library/react-native';
import {restartApp} from '../../support/renderApp';
import {familyOnScreen, sees, seesLabel} from '../../support/sharing/screens';
import {settle, tap} from '../../support/user';

const {openPrivateHome, openAsMember} = familyOnScreen();

const openFromStrip = () => tap(/open Household$/);

async function logTwiceOffline() {
  const phone = await openAsMember();
  await settle(() => phone.services.network.setOnline(false));
  await tap('Use one roll in Main bath');
  await tap('Use one roll in Main bath');
  return phone;
}

async function restartWithFailingSignIn() {
  const {cloud, services} = await openAsMember();
  cloud.signInFailure = 'signInFailed';
  await restartApp(services);
  await sees('Offline — will sync');
  return cloud;
}

test('the strip of a private home has no sync state', async () => {
  await openPrivateHome();
  expect(screen.queryByLabelText(/open Household$/)).toBeNull();
});

test('the strip says when the phone is offline', async () => {
  await logTwiceOffline();
  await sees('Offline — will sync');
});

test('the card counts what is waiting', async () => {
  await logTwiceOffline();
  await openFromStrip();
  await seesLabel('Waiting to send, 2 changes');
});

test('nothing is waiting once the phone is back online', async () => {
  const {services} = await logTwiceOffline();
  await openFromStrip();
  await settle(() => services.network.setOnline(true));
  await seesLabel('Waiting to send, Nothing');
});

test('the card gives the time of a sync made today', async () => {
  await openAsMember();
  await openFromStrip();
  await seesLabel('Last sync, Today at 12:00 PM');
});

test('the card gives the day of an earlier sync', async () => {
  const {services} = await logTwiceOffline();
  services.clock.advance({days: 2});
  await settle(() => services.system.returnToApp());
  await openFromStrip();
  await seesLabel('Last sync, Wed, Mar 10 at 12:00 PM');
});

test('the card names a failed sign-in as the cause', async () => {
  await restartWithFailingSignIn();
  await openFromStrip();
  await sees(/^Signing in to the sharing server failed\./);
});

test('Retry syncs at once', async () => {
  const cloud = await restartWithFailingSignIn();
  await openFromStrip();
  cloud.signInFailure = undefined;
  await tap('Retry');
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

async function receiveUnreadableChange() {
  const {ann, cloud} = await openAsMember();
  const damaged = {deviceId: 'other', epoch: 1, ciphertext: 'AAAA'};
  await settle(() => cloud.server.addParcel(ann.sharing.serverId, damaged));
}

test('the strip does not claim to be up to date while a change is set aside', async () => {
  await receiveUnreadableChange();
  await sees('Partly synced');
});

test('the card counts a change that cannot be read', async () => {
  await receiveUnreadableChange();
  await openFromStrip();
  await sees(/^1 change set aside/);
});
