import {Appearance, AppState, Linking} from 'react-native';
import type {System} from '../types/services';

export const systemService: System = {
  setAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },

  openSettings: () => Linking.openSettings(),

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
