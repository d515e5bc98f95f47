import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {SYNC_LOOKS} from '../../components/syncLooks';
import {showToast} from '../../components/toast';
import {useAskToDelete} from '../../components/useAskToDelete';
import {useHousehold} from '../../context/AppContext';
import {detailsOf} from '../../domain/household';
import type {AppStore} from '../../store/appStore';
import {forgetHousehold} from '../../store/householdActions';
import {SYNC_STATE_TEXT} from '../../store/sharingSelectors';
import type {Sharing} from '../../types/sharing';
import {deleteCopyQuestion, keepCopyQuestion} from './sharingText';
import {useMakePrivate} from './useMakePrivate';

const EXPLANATIONS = {
  removed:
    'The owner removed you or stopped sharing. This phone still has its copy, but it no longer syncs.',
  needsInvite:
    'This phone lost its key or its sign-in, but none of its data. With a new invite from the owner, it carries on where it stopped.',
};

type Props = {sharing: Sharing; reason: keyof typeof EXPLANATIONS};

/** The choices of a phone that can no longer sync its household. */
export function ShutOut({sharing, reason}: Props): ReactNode {
  const navigation = useNavigation();
  const askToDelete = useAskToDelete();
  const askToMakePrivate = useMakePrivate(sharing);
  const {name} = useHousehold(detailsOf);

  function deleteCopy(app: AppStore): void {
    navigation.goBack();
    forgetHousehold(app, sharing.householdId);
    showToast(`Deleted ${name}.`);
  }

  return (
    <>
      <EmptyState
        {...SYNC_LOOKS[reason]}
        title={SYNC_STATE_TEXT[reason]}
        hint={EXPLANATIONS[reason]}
      />
      <Group
        title={`What to do with “${name}”`}
        footnote="If nobody can invite you, keep a copy and share it afresh.">
        <ListRow
          icon="qrcode-scan"
          title="Join again"
          onPress={() => navigation.navigate('Join')}
        />
        <ListRow
          icon="home-lock"
          title="Keep a private copy"
          onPress={() => askToMakePrivate(keepCopyQuestion(sharing))}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title="Delete from this phone"
          onPress={() => askToDelete(deleteCopyQuestion(name), deleteCopy)}
        />
      </Group>
    </>
  );
}
