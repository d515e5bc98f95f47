import {fireEvent, screen} from '@testing-library/react-native';
import {deleteRoom} from '../../../src/store/roomActions';
import {cardOf, CLOSET, MAIN_BATH, renderHome} from '../../support/rooms';
import {rollsIn} from '../../support/store';
import {fill, settle, tap} from '../../support/user';

async function closetAndLowBath() {
  const {app, roomIds} = await renderHome([CLOSET, {...MAIN_BATH, rolls: 1}]);
  return {app, roomIds, counts: () => roomIds.map(id => rollsIn(app, id))};
}

async function move(rolls: string) {
  await tap('Move rolls from Closet');
  await fill('Rolls to move', rolls);
  await tap('Move');
}

test('moving 4 from a closet of 20 to a bath of 1 leaves 16 and 5', async () => {
  const {counts} = await closetAndLowBath();

  await move('4');

  expect(counts()).toEqual([16, 5]);
});

test('Undo restores both rooms', async () => {
  const {counts} = await closetAndLowBath();
  await move('4');

  await tap('Undo');

  expect(counts()).toEqual([20, 1]);
});

test('moving more than is there gets a message and moves nothing', async () => {
  const {counts} = await closetAndLowBath();

  await move('21');

  expect(screen.getByRole('alert')).toHaveTextContent('Only 20 rolls left.');
  expect(counts()).toEqual([20, 1]);
});

test('a move needs two different rooms', async () => {
  await closetAndLowBath();
  await tap('Move rolls');

  const [, toCloset] = screen.getAllByRole('radio', {name: 'Closet (20)'});
  await settle(() => fireEvent.press(toCloset));
  await fill('Rolls to move', '4');
  await tap('Move');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose two different rooms.',
  );
});

test('a low bathroom’s card tops it up from storage in one tap', async () => {
  const {counts} = await closetAndLowBath();

  await tap('Move 7 from Closet to Main bath');

  expect(counts()).toEqual([13, 8]);
});

test('the sheet closes when another phone deletes the only other room', async () => {
  const {app, roomIds} = await closetAndLowBath();
  await tap('Move rolls');

  await settle(() => deleteRoom(app, roomIds[0]));

  expect(cardOf('Main bath')).toBeOnTheScreen();
});

test('storage that is the only room keeps its −1', async () => {
  await renderHome([CLOSET]);

  await tap('Use one roll in Closet');

  expect(screen.getByText('19 rolls')).toBeOnTheScreen();
});
