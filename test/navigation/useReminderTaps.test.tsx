import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../src/store/householdActions';
import {addRoom} from '../../src/store/roomActions';
import {renderApp} from '../support/renderApp';
import {homeIn} from '../support/store';
import {fill, settle, tap} from '../support/user';

/** The flat is on show, and `target` is a room in the cabin. */
async function renderTwoHomes() {
  const target = {householdId: '', roomId: ''};
  const phone = await renderApp({
    seed: app => {
      target.householdId = addHousehold(app, 'Cabin');
      target.roomId = addRoom(app, {name: 'Loo', rolls: 2, threshold: 4});
      addHousehold(app, 'Flat', {name: 'Bath', rolls: 9, threshold: 4});
    },
  });
  return {...phone, target};
}

/** Room Detail offers this only for a room of the home on show. */
const editButton = () => screen.getByRole('button', {name: 'Edit room'});

test('a tap opens the room in its own home', async () => {
  const {services, target} = await renderTwoHomes();

  await settle(() => services.reminders.tap(target));

  expect(editButton()).toBeVisible();
});

test('a tap that starts the app opens the room', async () => {
  const {services, target} = await renderTwoHomes();
  screen.unmount();

  services.reminders.tap(target);
  await renderApp({services});

  expect(editButton()).toBeVisible();
});

test('a tap does not switch homes under a form that is being edited', async () => {
  const {app, services, target} = await renderTwoHomes();
  await tap('Add room');
  await fill('Room name', 'Guest');

  await settle(() => services.reminders.tap(target));
  await tap('Keep editing');

  expect(homeIn(app).id).not.toBe(target.householdId);
});

test('a tap for a deleted room says so', async () => {
  const {services, target} = await renderTwoHomes();

  await settle(() => services.reminders.tap({...target, roomId: 'deleted'}));

  expect(
    screen.getByText('That room is no longer on this phone.'),
  ).toBeOnTheScreen();
});
