import {useState, type ReactNode} from 'react';
import {FormPage} from '../../components/form/FormPage';
import {Page} from '../../components/Page';
import {useServices} from '../../context/AppContext';
import {InviteReader} from './InviteReader';
import {JoinForm} from './JoinForm';
import {NotSetUp} from './NotSetUp';

/** Two steps: the invite, then a name. Home shows the household arriving. */
export function JoinScreen(): ReactNode {
  const {loadCloud} = useServices();
  const [invite, setInvite] = useState<string>();
  const [triedName, setTriedName] = useState<string>();

  if (!loadCloud) {
    return (
      <Page>
        <NotSetUp />
      </Page>
    );
  }
  return (
    <FormPage>
      {invite ? (
        <JoinForm
          invite={invite}
          initialName={triedName}
          onNameTried={setTriedName}
          onChangeInvite={() => setInvite(undefined)}
        />
      ) : (
        <InviteReader onInvite={setInvite} />
      )}
    </FormPage>
  );
}
