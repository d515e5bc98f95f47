import {AppState} from 'react-native';
import type {Network, System} from '../../src/types/services';
import {conditions, onConditionChange} from './conditions';

export const network: Network = {
  watch(listener) {
    const report = (): void => listener(conditions.getState().isOnline);
    report();
    return onConditionChange('isOnline', report);
  },
};

export const system: System = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },

  /** Acts as someone who allows everything there and comes back. */
  async openSettings() {
    conditions.setState({
      notificationAnswer: 'granted',
      cameraAnswer: 'granted',
    });
  },

  /** On a phone, a permission only changes while the app is in the background. */
  onForeground(listener) {
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    const stops = [
      () => appState.remove(),
      onConditionChange('notificationAnswer', listener),
      onConditionChange('cameraAnswer', listener),
    ];
    return () => stops.forEach(stop => stop());
  },
};
