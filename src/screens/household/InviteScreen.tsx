import {useEffect, useState, type ReactNode} from 'react';
import {announce} from '../../components/announce';
import {Button} from '../../components/Button';
import {CloseScreen} from '../../components/CloseScreen';
import {EmptyState} from '../../components/EmptyState';
import {Page} from '../../components/Page';
import {useAppState} from '../../context/AppContext';
import type {ScreenProps} from '../../navigation/types';
import {activeSharing, isOwner} from '../../store/sharingSelectors';
import {NewInvite} from './NewInvite';
import {memberName} from './sharingText';

export function InviteScreen({navigation}: ScreenProps<'Invite'>): ReactNode {
  const sharing = useAppState(activeSharing);
  const members = sharing?.members ?? [];
  const [earlierMembers, setEarlierMembers] = useState(members);
  const newcomer = members.find(member =>
    earlierMembers.every(earlier => earlier.uid !== member.uid),
  );
  const news = newcomer && `${memberName(newcomer)} has joined`;

  useEffect(() => {
    if (news) {
      announce(news);
    }
  }, [news]);

  if (!sharing || !isOwner(sharing)) {
    return <CloseScreen />;
  }
  if (!news) {
    return (
      <Page>
        <NewInvite householdId={sharing.householdId} />
      </Page>
    );
  }
  return (
    <Page>
      <EmptyState
        icon="account-check-outline"
        tone="ok"
        title={news}
        hint="You now see the same rooms and the same list."
        action={{title: 'Done', onPress: navigation.goBack}}
      />
      <Button
        title="Invite someone else"
        variant="secondary"
        icon="account-plus-outline"
        onPress={() => setEarlierMembers(members)}
      />
    </Page>
  );
}
