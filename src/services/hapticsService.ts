import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types/services';

export const hapticsService: Haptics = {
  lightTap: () => trigger('impactLight'),
};
