import {screen} from '@testing-library/react-native';
import type {AppStore} from '../../src/store/appStore';
import {addHousehold} from '../../src/store/householdActions';
import {renderApp} from './renderApp';
import {fill, openTab} from './user';

/** Starts the app with a household called Maple Street, on its List tab. */
export async function openList(furnish?: (app: AppStore) => unknown) {
  const started = await renderApp({
    seed: app => {
      addHousehold(app, 'Maple Street');
      furnish?.(app);
    },
  });
  await openTab('List');
  return started;
}

export const typedIn = (label: string) =>
  screen.getByLabelText(label).props.value;

/** Velvet: 8 rolls of 180 sheets, usually 4.99. */
export async function fillInVelvet() {
  await fill('Brand', 'Velvet');
  await fill('Rolls per pack', '8');
  await fill('Sheets per roll', '180');
  await fill('Ply', '3');
  await fill('Usual price', '4,99');
}
