import {screen} from '@testing-library/react-native';
import {deleteRoom} from '../../../src/store/roomActions';
import {logRestock} from '../../../src/store/stockActions';
import {cardOf, MAIN_BATH, openRoomForm, renderHome} from '../../support/rooms';
import {addSixPack} from '../../support/shopping';
import {eventsIn, homeIn, rollsIn} from '../../support/store';
import {choose, fill, settle, tap} from '../../support/user';

async function startNewRoom(name: string) {
  await tap('Add room');
  await fill('Room name', name);
  await fill('Rolls now', '20');
}

describe('adding a room', () => {
  test('puts it on Home', async () => {
    await renderHome([MAIN_BATH]);
    await startNewRoom('Guest bath');

    await tap('Save');

    expect(cardOf('Guest bath')).toHaveAccessibleName(/20 rolls, OK, Low at 4/);
  });

  test('can make it storage with a capacity', async () => {
    const {app} = await renderHome([]);
    await startNewRoom('Closet');

    await choose('Storage');
    await fill('Capacity', '48');
    await tap('Save');

    expect([...homeIn(app).rooms.values()]).toMatchObject([
      {isStorage: true, capacity: 48},
    ]);
  });

  test('refuses a name that is taken', async () => {
    const {app} = await renderHome([MAIN_BATH]);
    await startNewRoom(' main BATH ');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a room called “Main bath”.',
    );
    expect(homeIn(app).rooms.size).toBe(1);
  });
});

describe('editing a room', () => {
  test('makes a correction of a changed count', async () => {
    await renderHome([MAIN_BATH]);
    await openRoomForm('Main bath');

    await fill('Rolls now', '5');
    await tap('Save');

    expect(screen.getByText('Corrected to 5')).toBeOnTheScreen();
  });

  test('with the count untouched keeps rolls that arrived meanwhile', async () => {
    const {app, roomIds} = await renderHome([MAIN_BATH]);
    await openRoomForm('Main bath');
    await settle(() => logRestock(app, roomIds[0], 12));

    await fill('Room name', 'Upstairs');
    await tap('Save');

    expect(homeIn(app).rooms.get(roomIds[0])?.name).toBe('Upstairs');
    expect(rollsIn(app, roomIds[0])).toBe(20);
  });

  test('sets its default product', async () => {
    const {app, roomIds} = await renderHome([MAIN_BATH], home =>
      addSixPack(home),
    );
    await openRoomForm('Main bath');

    await choose('Cloudsoft Quilted');
    await tap('Save');

    const {rooms, products} = homeIn(app);
    const {defaultProductId} = rooms.get(roomIds[0]);
    expect(products.get(defaultProductId)?.brand).toBe('Cloudsoft');
  });

  test('lifts its capacity when the field is cleared', async () => {
    const {app, roomIds} = await renderHome([{...MAIN_BATH, capacity: 10}]);
    await openRoomForm('Main bath');

    await fill('Capacity', '');
    await tap('Save');

    expect(homeIn(app).rooms.get(roomIds[0])).toMatchObject({
      capacity: undefined,
    });
  });

  test('stops when another phone deletes it', async () => {
    const {app, roomIds} = await renderHome([MAIN_BATH]);
    await openRoomForm('Main bath');

    await settle(() => deleteRoom(app, roomIds[0]));

    expect(screen.getByText('This room is no longer here')).toBeOnTheScreen();
  });
});

describe('deleting a room', () => {
  test('takes its log with it', async () => {
    const {app, roomIds} = await renderHome([MAIN_BATH]);
    await openRoomForm('Main bath');

    await tap('Delete room');
    await tap('Delete');

    expect(eventsIn(app, roomIds[0])).toEqual([]);
  });

  test('returns to Home without asking about unsaved edits', async () => {
    await renderHome([MAIN_BATH]);
    await openRoomForm('Main bath');
    await fill('Room name', 'Upstairs');

    await tap('Delete room');
    await tap('Delete');

    expect(screen.getByText('Add your first room.')).toBeOnTheScreen();
  });

  test('can be called off', async () => {
    const {app} = await renderHome([MAIN_BATH]);
    await openRoomForm('Main bath');

    await tap('Delete room');
    await tap('Cancel');

    expect(homeIn(app).rooms.size).toBe(1);
  });
});
