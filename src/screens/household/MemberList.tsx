import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {useHousehold} from '../../context/AppContext';
import {detailsOf} from '../../domain/household';
import {isOwner} from '../../store/sharingSelectors';
import type {ListedMember, Sharing} from '../../types/sharing';
import {MemberSheet} from './MemberSheet';
import {memberName} from './sharingText';

const ROLE_LOOKS = {
  owner: {icon: 'crown-outline', text: 'Owner'},
  member: {icon: 'account-outline', text: 'Member'},
} as const;

type Props = {sharing: Sharing};

export function MemberList({sharing}: Props): ReactNode {
  const navigation = useNavigation();
  const {name} = useHousehold(detailsOf);
  const [chosenUid, setChosenUid] = useState<string>();
  const chosen = sharing.members.find(member => member.uid === chosenUid);

  if (sharing.members.length === 0) {
    const next = isOwner(sharing) ? 'invite people' : 'see the members';
    return <Banner message={`You can ${next} after the first sync.`} />;
  }
  return (
    <>
      <Group title={`Members of “${name}”`}>
        {sharing.members.map(member => (
          <MemberRow
            key={member.uid}
            sharing={sharing}
            member={member}
            onChoose={() => setChosenUid(member.uid)}
          />
        ))}
      </Group>
      {isOwner(sharing) && (
        <Button
          title="Invite"
          icon="account-plus-outline"
          onPress={() => navigation.navigate('Invite')}
        />
      )}
      {chosen && (
        <MemberSheet
          householdId={sharing.householdId}
          member={chosen}
          onClose={() => setChosenUid(undefined)}
        />
      )}
    </>
  );
}

type RowProps = Props & {member: ListedMember; onChoose(): void};

function MemberRow({sharing, member, onChoose}: RowProps): ReactNode {
  const name = memberName(member);
  if (sharing.removingUids.includes(member.uid)) {
    return (
      <ListRow
        icon="account-clock-outline"
        iconColor="secondaryText"
        title={name}
        subtitle="Will be removed at the next sync"
      />
    );
  }
  const isMe = member.uid === sharing.uid;
  const {icon, text} = ROLE_LOOKS[member.role];
  return (
    <ListRow
      icon={icon}
      title={isMe ? `${name} (you)` : name}
      subtitle={text}
      onPress={isOwner(sharing) && !isMe ? onChoose : undefined}
    />
  );
}
