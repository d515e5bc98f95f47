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
  if (sharing?.phase !== 'member' || sharing.isCaughtUp) {
    return false;
  }
  const isStillEmpty = activeHousehold(state).details.size === 0;
  return isStillEmpty || sharing.progress !== undefined;
}

export function CatchUpCard(): ReactNode {
  const progress = useAppState(state => activeSharing(state)?.progress);
  const problem = useAppState(state => activeSharing(state)?.problem);
  return (
    <Card title="Catching up…">
      <ProgressBar label="Catching up" fraction={progress ?? 0} />
      <AppText color="secondaryText">
        {problem ??
          'Reading what the others have logged. Counts can change until this is done.'}
      </AppText>
    </Card>
  );
}
