import type {ReactNode} from 'react';
import type {StockState} from '../domain/rooms';
import {Badge} from './Badge';
import type {IconName} from './Icon';

export const STATE_LOOKS: Record<StockState, {text: string; icon: IconName}> = {
  ok: {text: 'OK', icon: 'check-circle'},
  low: {text: 'Low', icon: 'alert'},
  out: {text: 'Out', icon: 'close-octagon'},
};

type Props = {state: StockState};

export function StateBadge({state}: Props): ReactNode {
  return <Badge {...STATE_LOOKS[state]} tone={state} />;
}
