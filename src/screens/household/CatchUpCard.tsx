import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {useAppState} from '../../context/AppContext';
import type {AppState} from '../../store/appStore';
import {activeHousehold} from '../../store/selectors';
import {activeSharing} from '../../store/sharingSelectors';

/** True until a joined home has arrived, and while a long backlog is read. */
export function isCatchingUp(state: AppState): boolean {
  const sharing = activeSharing(state);
  if (sharing?.phase !== 'member') {
    return false;
  }
  const isStillEmpty = activeHousehold(state).details.size === 0;
  const isReadingBacklog =
    !sharing.isCaughtUp && sharing.progress !== undefined;
  return isStillEmpty || isReadingBacklog;
}

export function CatchUpCard(): ReactNode {
  const sharing = useAppState(activeSharing);
  const activity = sharing?.isCaughtUp
    ? 'The owner’s phone has not sent this home yet. Ask them to open Spareroll.'
    : 'Reading what the others have logged. Counts can change until this is done.';
  return (
    <Card title="Catching up…">
      <ProgressBar label="Catching up" fraction={sharing?.progress ?? 0} />
      <AppText color="secondaryText">{sharing?.problem ?? activity}</AppText>
    </Card>
  );
}
