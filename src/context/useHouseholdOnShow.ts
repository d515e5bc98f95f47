import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {activeHousehold} from '../store/selectors';
import type {Household} from '../types/household';
import {useApp} from './AppContext';

/**
 * The whole household, for a screen that reads most of it. Changes redraw the
 * screen only while it is on show, so a tap on Home costs it nothing.
 */
export function useHouseholdOnShow(): Household {
  const app = useApp();
  const subscribe = useIsFocused() ? app.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => activeHousehold(app.getState()));
}

function ignoreChanges(): () => void {
  return () => {};
}
