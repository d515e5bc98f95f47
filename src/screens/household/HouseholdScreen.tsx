import type {ReactNode} from 'react';
import {Page} from '../../components/Page';
import {useAppState, useServices} from '../../context/AppContext';
import {activeSharing} from '../../store/sharingSelectors';
import {MemberList} from './MemberList';
import {MembershipRows} from './MembershipRows';
import {NotSetUp} from './NotSetUp';
import {SharingOffer} from './SharingOffer';
import {ShutOut} from './ShutOut';
import {SyncCard} from './SyncCard';

export function HouseholdScreen(): ReactNode {
  const {loadCloud} = useServices();
  const sharing = useAppState(activeSharing);

  if (!sharing) {
    return <Page>{loadCloud ? <SharingOffer /> : <NotSetUp />}</Page>;
  }
  if (sharing.phase === 'removed' || sharing.phase === 'needsInvite') {
    return (
      <Page>
        <ShutOut sharing={sharing} reason={sharing.phase} />
      </Page>
    );
  }
  return (
    <Page>
      <SyncCard sharing={sharing} />
      <MemberList sharing={sharing} />
      <MembershipRows sharing={sharing} />
    </Page>
  );
}
