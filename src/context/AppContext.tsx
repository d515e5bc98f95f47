import {createContext, useCallback, useEffect, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {toastFailure} from '../components/toast';
import {detailsOf} from '../domain/household';
import type {Outlook, RoomOutlook} from '../domain/outlook';
import type {AppState, AppStore} from '../store/appStore';
import {
  activeHousehold,
  activeOutlook,
  activeRoomOutlook,
} from '../store/selectors';
import {startApp} from '../store/startApp';
import type {Household} from '../types/household';
import type {Day} from '../types/records';
import type {Services} from '../types/services';
import {formatFor, type Format} from '../utils/format';
import {useRequiredContext} from './useRequiredContext';

const AppContext = createContext<AppStore | null>(null);

type Props = {app: AppStore; children: ReactNode};

export function AppProvider({app, children}: Props): ReactNode {
  useEffect(() => startApp(app), [app]);
  return <AppContext value={app}>{children}</AppContext>;
}

/** The store, to hand to an action. Reading it this way causes no redraw. */
export function useApp(): AppStore {
  return useRequiredContext(AppContext);
}

export function useServices(): Services {
  return useApp().services;
}

/** Redraws when the selected value changes, compared one level deep. */
export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useApp(), useShallow(select));
}

export function useHousehold<Value>(
  select: (household: Household) => Value,
): Value {
  return useAppState(state => select(activeHousehold(state)));
}

export function useHouseholdId(): string {
  return useHousehold(household => household.id);
}

export function useOutlook(): Outlook {
  return useAppState(activeOutlook);
}

export function useRoomOutlook(roomId: string): RoomOutlook | undefined {
  return useAppState(state => activeRoomOutlook(state, roomId));
}

export function useToday(): Day {
  return useAppState(state => state.today);
}

export function useCurrency(): string {
  return useHousehold(household => detailsOf(household).currency);
}

export function useFormat(): Format {
  return formatFor(useServices().locale);
}

export type RunAction = (action: (app: AppStore) => unknown) => Promise<void>;

/** Runs an action. If it is refused or fails, a toast says why. */
export function useAction(): RunAction {
  const app = useApp();
  return useCallback(action => toastFailure(() => action(app)), [app]);
}
