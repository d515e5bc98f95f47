import type {IconName} from '../../components/Icon';
import type {ColorName} from '../../context/theme';
import type {CalendarEntry} from '../../domain/calendar';

type Look = {name: string; shape: IconName; icon: IconName; color: ColorName};

/** `shape` marks a day in the grid, and `icon` a row under it. */
export const ENTRY_LOOKS: Record<CalendarEntry['type'], Look> = {
  runOut: {
    name: 'Runs out',
    shape: 'triangle',
    icon: 'alert-outline',
    color: 'out',
  },
  stockup: {
    name: 'Stock-up',
    shape: 'square',
    icon: 'cart-outline',
    color: 'primaryText',
  },
  sale: {name: 'Sale', shape: 'rhombus', icon: 'sale-outline', color: 'ok'},
  trip: {
    name: 'Away',
    shape: 'circle-outline',
    icon: 'bag-suitcase-outline',
    color: 'text',
  },
};
