import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../src/store/householdActions';
import {addRoom, type NewRoom} from '../../src/store/roomActions';
import {renderApp} from './renderApp';
import type {TestStore} from './store';
import {tap} from './user';

export const MAIN_BATH = {name: 'Main bath', rolls: 8, threshold: 4};
export const GUEST_BATH = {name: 'Guest bath', rolls: 6, threshold: 2};
export const CLOSET = {
  name: 'Closet',
  rolls: 20,
  threshold: 6,
  isStorage: true,
};

/** Opens the app on a home with these rooms, after what happened `earlier`. */
export async function renderHome(
  rooms: NewRoom[],
  earlier?: (app: TestStore, roomIds: string[]) => unknown,
) {
  let roomIds: string[] = [];
  const {app, services} = await renderApp({
    seed: earlierRun => {
      addHousehold(earlierRun, 'My home');
      roomIds = rooms.map(room => addRoom(earlierRun, room));
      return earlier?.(earlierRun as TestStore, roomIds);
    },
  });
  return {app: app as TestStore, services, roomIds};
}

const cardName = (room: string) => new RegExp(`^${room}, `);

/** A room's card on Home, or null if it has none. */
export const cardOf = (room: string) =>
  screen.queryByRole('button', {name: cardName(room)});

export const openRoom = (room: string) => tap(cardName(room));

export async function openRoomForm(room: string) {
  await openRoom(room);
  await tap('Edit room');
}
