import type {ReactNode} from 'react';
import {ProgressBar} from '../../components/ProgressBar';
import type {RoomOutlook} from '../../domain/outlook';

const FEWEST_ROLLS_WHEN_FULL = 6;

type Props = {outlook: RoomOutlook};

/** Full at the room's capacity. Without one, a room turns low at a third of the bar. */
export function StockBar({
  outlook: {room, rollsLeft, state},
}: Props): ReactNode {
  const full =
    room.capacity ?? Math.max(room.threshold * 3, FEWEST_ROLLS_WHEN_FULL);
  return <ProgressBar fraction={rollsLeft / full} color={state} />;
}
