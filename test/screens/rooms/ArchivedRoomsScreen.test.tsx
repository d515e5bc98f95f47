import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../../src/store/householdActions';
import {editRoom} from '../../../src/store/roomActions';
import {
  cardOf,
  GUEST_BATH,
  MAIN_BATH,
  openRoomForm,
  renderHome,
} from '../../support/rooms';
import {choose, goBack, settle, tap} from '../../support/user';

async function openArchive() {
  await renderHome([MAIN_BATH, GUEST_BATH], (app, [, guest]) =>
    editRoom(app, guest, {archived: true}),
  );
  await tap('1 archived room');
}

test('an archived room leaves Home', async () => {
  await renderHome([MAIN_BATH, GUEST_BATH]);
  await openRoomForm('Guest bath');

  await tap('Archive room');

  expect(cardOf('Main bath')).toBeOnTheScreen();
  expect(cardOf('Guest bath')).not.toBeOnTheScreen();
});

test('Undo brings the room back even after a switch to another home', async () => {
  const {app} = await renderHome([MAIN_BATH]);
  await openRoomForm('Main bath');
  await tap('Archive room');
  await settle(() => addHousehold(app, 'Cabin'));

  await tap('Undo');

  await tap(/switch home$/);
  await choose(/^My home/);
  expect(cardOf('Main bath')).toBeOnTheScreen();
});

test('Restore brings a room back with its rolls', async () => {
  await openArchive();

  await tap('Restore Guest bath');
  await goBack();

  expect(cardOf('Guest bath')).toHaveAccessibleName(/6 rolls/);
});

test('the archive says when it is empty', async () => {
  await openArchive();

  await tap('Restore Guest bath');

  expect(screen.getByText('No archived rooms')).toBeOnTheScreen();
});

test('an archived room shows its history', async () => {
  await openArchive();

  await tap('History of Guest bath');

  expect(screen.getByText('Started with 6 rolls')).toBeOnTheScreen();
});

test('an archived room takes no logs', async () => {
  await openArchive();

  await tap('History of Guest bath');

  expect(screen.queryByRole('button', {name: '−1 used'})).not.toBeOnTheScreen();
});
