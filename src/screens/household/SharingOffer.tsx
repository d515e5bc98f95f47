import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {SubmitButton} from '../../components/form/SubmitButton';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/sheet/Sheet';
import {useApp, useHousehold, useHouseholdId} from '../../context/AppContext';
import {detailsOf} from '../../domain/household';
import {shareHousehold} from '../../store/sharingActions';
import {DisplayNameForm} from './DisplayNameForm';

/** What the Household screen shows for a private home. */
export function SharingOffer(): ReactNode {
  const navigation = useNavigation();
  const {name} = useHousehold(detailsOf);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <EmptyState
        icon="account-group-outline"
        title={`Share “${name}”`}
        hint="Everyone sees the same rooms and the same list, so nobody buys twice. It is end-to-end encrypted, and nobody has to sign up."
        action={{
          title: 'Create shared household',
          onPress: () => setIsCreating(true),
        }}
      />
      <Group
        title="Got an invite?"
        footnote="Joining adds a home. Your own rooms stay private.">
        <ListRow
          icon="qrcode-scan"
          title="Join a household"
          onPress={() => navigation.navigate('Join')}
        />
      </Group>
      {isCreating && <CreateSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

function CreateSheet({onClose}: {onClose(): void}): ReactNode {
  const app = useApp();
  const householdId = useHouseholdId();
  return (
    <Sheet title="Share this home" onClose={onClose}>
      <DisplayNameForm
        onSubmit={name => shareHousehold(app, householdId, name)}>
        <Banner
          tone="low"
          icon="key-alert-outline"
          message="Only the members’ phones hold the key. If every one of them is lost, nobody can recover the shared data, so keep a backup."
        />
        <SubmitButton title="Start sharing" />
      </DisplayNameForm>
    </Sheet>
  );
}
