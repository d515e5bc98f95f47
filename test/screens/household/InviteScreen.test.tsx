import {screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {changeSettings} from '../../../src/store/settingsActions';
import {
  familyOnScreen,
  openHousehold,
  sees,
  seesLabel,
  until,
} from '../../support/sharing/screens';
import {settle, tap} from '../../support/user';

const {newPhone, openAsOwner} = familyOnScreen();

const shownCode = () => screen.UNSAFE_getByType(QRCode).props;

async function openInvite({isOnline = true} = {}) {
  const phone = await openAsOwner();
  await settle(() => phone.services.network.setOnline(isOnline));
  await openHousehold();
  await tap('Invite');
  return phone;
}

test('the QR code lets another phone join', async () => {
  const ben = await newPhone('Ben');
  await openInvite();
  await settle(() => ben.join(shownCode().value));
  await sees('Ben has joined');
});

test('the whole message of an invite sent as text lets another phone join', async () => {
  const ben = await newPhone('Ben');
  const {services} = await openInvite();
  await tap('Send as text');
  await settle(() => ben.join(services.shareSheet.texts[0]));
  await until(() => expect(ben.memberNames).toEqual(['Ann', 'Ben']));
});

test('the screen says that the invite holds the key', async () => {
  await openInvite();
  await sees(/holds the household’s key/);
});

test('the QR code stays black on white in dark mode', async () => {
  const {app} = await openInvite();
  await settle(() => changeSettings(app, {appearance: 'dark'}));
  expect(shownCode()).toMatchObject({
    color: '#000000',
    backgroundColor: '#ffffff',
  });
});

test('one visit makes one invite, however often the screen redraws', async () => {
  const {cloud, services} = await openInvite();
  await settle(() => services.network.setOnline(false));
  await settle(() => services.network.setOnline(true));
  expect(cloud.server.invites.size).toBe(1);
});

test('the next person gets an invite of their own', async () => {
  const [ben, cy] = [await newPhone('Ben'), await newPhone('Cy')];
  await openInvite();
  await settle(() => ben.join(shownCode().value));
  await tap('Invite someone else');
  await settle(() => cy.join(shownCode().value));
  await sees('Cy has joined');
});

test('offline, the screen says why there is no invite', async () => {
  await openInvite({isOnline: false});
  await sees('This phone has no internet connection.');
});

test('Retry makes the invite once the phone is online', async () => {
  const {services} = await openInvite({isOnline: false});
  await settle(() => services.network.setOnline(true));
  await tap('Retry');
  await seesLabel('Invite QR code');
});
