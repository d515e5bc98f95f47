import {act, fireEvent, screen} from '@testing-library/react-native';
import {setImmediate} from 'node:timers/promises';

type Name = string | RegExp;

/** Lets something happen to the app, and waits for the promises that follow. */
export async function settle(happening?: () => unknown) {
  await act(async () => {
    await happening?.();
    await setImmediate();
  });
}

/** Moves the timers on, which otherwise stand still. */
export const wait = (milliseconds: number) =>
  settle(() => jest.advanceTimersByTime(milliseconds));

async function press(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await settle();
}

export const tap = (name: Name) => press('button', name);

/** Picks one of a set of chips. */
export const choose = (name: Name) => press('radio', name);

/** On iOS, which these tests run as, a tab is a button named "List, tab, 2 of 5". */
export const openTab = (name: string) => tap(new RegExp(`^${name}, tab`));

export async function fill(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export const typedIn = (label: string) =>
  screen.getByLabelText(label).props.value;

/** The header's back button, which is native and so is not drawn in tests. */
export function goBack() {
  const [{props}] = screen.UNSAFE_root.findAll(node => node.props.navigation);
  return settle(() =>
    props.navigation.dispatch({type: 'GO_BACK', source: undefined}),
  );
}
