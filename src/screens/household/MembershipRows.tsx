import {useState, type ReactNode} from 'react';
import {SubmitButton} from '../../components/form/SubmitButton';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/sheet/Sheet';
import {useApp} from '../../context/AppContext';
import {changeDisplayName} from '../../store/sharingActions';
import {isOwner} from '../../store/sharingSelectors';
import type {Sharing} from '../../types/sharing';
import {DisplayNameForm} from './DisplayNameForm';
import {leaveQuestion, stopSharingQuestion} from './sharingText';
import {useMakePrivate} from './useMakePrivate';

const WAYS_OUT = {
  owner: {
    icon: 'link-variant-off',
    title: 'Stop sharing',
    question: stopSharingQuestion,
    note: 'To leave and keep the home shared, first tap a member and hand it over.',
  },
  member: {
    icon: 'logout',
    title: 'Leave',
    question: leaveQuestion,
    note: 'Only the owner can invite or remove members.',
  },
} as const;

type Props = {sharing: Sharing};

export function MembershipRows({sharing}: Props): ReactNode {
  const app = useApp();
  const askToMakePrivate = useMakePrivate(sharing);
  const [isRenaming, setIsRenaming] = useState(false);
  const wayOut = isOwner(sharing) ? WAYS_OUT.owner : WAYS_OUT.member;

  function rename(displayName: string): void {
    changeDisplayName(app, sharing.householdId, displayName);
    setIsRenaming(false);
  }

  return (
    <>
      <Group title="You" footnote={wayOut.note}>
        <ListRow
          icon="card-account-details-outline"
          title="Your name"
          subtitle={sharing.displayName}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          isDestructive
          icon={wayOut.icon}
          title={wayOut.title}
          onPress={() => askToMakePrivate(wayOut.question(sharing))}
        />
      </Group>
      {isRenaming && (
        <Sheet title="Change your name" onClose={() => setIsRenaming(false)}>
          <DisplayNameForm onSubmit={rename}>
            <SubmitButton />
          </DisplayNameForm>
        </Sheet>
      )}
    </>
  );
}
