import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {familyOnScreen, sees, seesLabel} from '../../support/sharing/screens';
import {fill, goBack, settle, tap} from '../../support/user';

const {newPhone, annSharing, openFreshInstall, openPrivateHome} =
  familyOnScreen();

const never = () => new Promise<never>(() => {});

/** Ann has made an invite, and a fresh install is on the Join screen. */
async function openJoin() {
  const {ann} = await annSharing();
  const invite = await ann.invite();
  const phone = await openFreshInstall();
  await tap('Join a household');
  const scan = (text: string) => settle(() => phone.services.camera.scan(text));
  return {...phone, ann, invite, scan};
}

async function paste(text: string) {
  await tap('Paste an invite');
  await fill('Invite', text);
  await tap('Continue');
}

async function joinAsBen() {
  await fill('Your name', 'Ben');
  await tap('Join');
}

test('scanning an invite leads from onboarding to the shared rooms', async () => {
  const {invite, scan} = await openJoin();
  await scan(invite);
  await joinAsBen();
  await seesLabel(/^Main bath, 10 rolls/);
});

test.each([
  [
    'copied from a chat',
    text => `[10/03, 12:01] Ann: Join us! ${text} See you`,
  ],
  ['wrapped by a mail program', text => text.replace(/.{60}/g, '$&\r\n')],
  ['quoted in a reply', text => `> ${text.replace(/.{60}/g, '$&\n> ')}`],
])('an invite %s can be pasted whole', async (_, asReceived) => {
  const {invite} = await openJoin();
  await paste(asReceived(invite));
  await joinAsBen();
  await seesLabel(/^Main bath, 10 rolls/);
});

test('joining from the homes sheet adds a shared home beside one’s own', async () => {
  const {ann} = await annSharing();
  await openPrivateHome();
  await tap(/switch home$/);
  await tap('Join a household');
  await paste(await ann.invite());
  await joinAsBen();
  await tap('Maple Street, switch home');
  await sees('Shared, 10 rolls in 1 room');
  await sees('7 rolls in 1 room');
});

test('a refused camera offers pasting', async () => {
  const {services} = await openFreshInstall();
  services.camera.access = 'refused';
  await tap('Join a household');
  await seesLabel('Invite');
});

test('without a server, the screen says that sharing is not set up', async () => {
  await renderApp();
  await tap('Join a household');
  await sees('Sharing is not set up');
});

test('the screen stays until the server has answered', async () => {
  const {cloud, invite, scan} = await openJoin();
  cloud.redeemInvite = never;
  await scan(invite);
  await joinAsBen();
  await goBack();
  await seesLabel('Your name');
});

test('Home shows progress, not an empty home, until the household arrives', async () => {
  const {cloud, invite, scan} = await openJoin();
  cloud.watchParcels = () => () => {};
  await scan(invite);
  await joinAsBen();
  await seesLabel('Catching up');
  expect(screen.queryByText('Add your first room.')).toBeNull();
});

test('Home says so while the owner’s phone has not sent the household yet', async () => {
  const {ann, cloud, invite, scan} = await openJoin();
  cloud.server.parcels.set(ann.sharing.serverId, []);
  await scan(invite);
  await joinAsBen();
  await sees(/^The owner’s phone has not sent this home yet/);
});

describe('an invite that does not work', () => {
  test('a foreign QR code is named as such', async () => {
    const {scan} = await openJoin();
    await scan('WIFI:S:Maple;;');
    await sees('This is not a Spareroll invite.');
  });

  test('the camera keeps looking after a foreign code', async () => {
    const {invite, scan} = await openJoin();
    await scan('WIFI:S:Maple;;');
    await scan(invite);
    await seesLabel('Your name');
  });

  test('a cut invite gets a message under the field', async () => {
    const {invite} = await openJoin();
    await paste(invite.slice(0, -10));
    expect(screen.getByRole('alert')).toHaveTextContent(/^Part of this invite/);
  });

  test('an expired invite is named as such', async () => {
    const {cloud, invite, scan} = await openJoin();
    cloud.server.expireInvites();
    await scan(invite);
    await joinAsBen();
    await sees('This invite has expired. Ask for a new one.');
  });

  test('a used invite is named as such', async () => {
    const cy = await newPhone('Cy');
    const {invite, scan} = await openJoin();
    await cy.join(invite);
    await scan(invite);
    await joinAsBen();
    await sees('This invite has already been used. Ask for a new one.');
  });

  test('the name is kept for another invite', async () => {
    const {ann, cloud, invite, scan} = await openJoin();
    cloud.server.expireInvites();
    await scan(invite);
    await joinAsBen();
    await tap('Use another invite');
    await scan(await ann.invite());
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ben');
  });

  test('a join that failed offline can be tried again', async () => {
    const {services, invite, scan} = await openJoin();
    await settle(() => services.network.setOnline(false));
    await scan(invite);
    await joinAsBen();
    await settle(() => services.network.setOnline(true));
    await tap('Join');
    await seesLabel(/^Main bath, 10 rolls/);
  });
});
