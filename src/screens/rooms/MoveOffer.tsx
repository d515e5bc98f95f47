import type {ReactNode} from 'react';
import {PillButton} from '../../components/PillButton';
import {useAction, useAppState} from '../../context/AppContext';
import {suggestedMove} from '../../domain/topUp';
import {activeOutlook} from '../../store/selectors';
import type {Room} from '../../types/records';
import {moveWithFeedback} from './logWithFeedback';

type Props = {room: Room};

/** Tops up a low bathroom in one tap, if storage has rolls for it. */
export function MoveOffer({room}: Props): ReactNode {
  const run = useAction();
  const move = useAppState(state =>
    suggestedMove(activeOutlook(state), room.id),
  );
  if (!move) {
    return null;
  }
  const title = `Move ${move.rolls} from ${move.fromRoomName}`;
  return (
    <PillButton
      icon="swap-horizontal"
      title={title}
      label={`${title} to ${room.name}`}
      onPress={() => run(app => moveWithFeedback(app, move))}
    />
  );
}
