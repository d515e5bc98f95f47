import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../../src/store/householdActions';
import {renderApp} from '../../support/renderApp';
import {choose, fill, tap} from '../../support/user';

const strip = () => screen.getByRole('button', {name: /switch home$/});

/** The flat is on show, and the cabin is low. */
function renderTwoHomes() {
  return renderApp({
    seed: app => {
      addHousehold(app, 'Cabin', {name: 'Loo', rolls: 1, threshold: 4});
      addHousehold(app, 'Flat', {name: 'Bath', rolls: 9, threshold: 4});
    },
  });
}

async function openHomes() {
  await renderTwoHomes();
  await tap(/switch home$/);
}

test('the strip says that another home is low', async () => {
  await renderTwoHomes();

  expect(strip()).toHaveAccessibleName('Flat, 1 other home low, switch home');
});

test('choosing a home shows its rooms', async () => {
  await openHomes();

  await choose('Cabin, 1 roll in 1 room, low');

  expect(
    screen.getByRole('button', {name: /^Use one roll/}),
  ).toHaveAccessibleName('Use one roll in Loo');
});

test('a new home opens empty', async () => {
  await openHomes();

  await tap('Add a home');
  await fill('Home name', 'Beach hut');
  await tap('Save');

  expect(screen.getByText('Add your first room.')).toBeVisible();
});

test('a name that another home has is refused', async () => {
  await openHomes();

  await tap('Add a home');
  await fill('Home name', ' cabin ');
  await tap('Save');

  expect(
    screen.getByText('You already have a home called “cabin”.'),
  ).toBeVisible();
});

test('a home can be renamed', async () => {
  await openHomes();

  await tap('Edit Flat');
  await fill('Home name', 'FLAT');
  await tap('Save');

  expect(strip()).toHaveAccessibleName(/^FLAT,/);
});

test('deleting the home on show turns to the other', async () => {
  await openHomes();

  await tap('Edit Flat');
  await tap('Delete this home');
  await tap('Delete');

  expect(strip()).toHaveAccessibleName('Cabin, switch home');
});

test('deleting the only home returns to onboarding', async () => {
  await renderApp({seed: app => addHousehold(app, 'Flat')});

  await tap(/switch home$/);
  await tap('Edit Flat');
  await tap('Delete this home');
  await tap('Delete');

  expect(screen.getByRole('button', {name: 'Get started'})).toBeVisible();
});
