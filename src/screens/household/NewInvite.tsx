import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {toastFailure} from '../../components/toast';
import {useRefusal} from '../../components/useRefusal';
import {useApp, useServices} from '../../context/AppContext';
import {createInvite} from '../../store/sharingActions';
import {InviteCode} from './InviteCode';
import {inviteMessage} from './sharingText';

type Props = {householdId: string};

/** Makes one invite when it appears, as a household may have only a few open. */
export function NewInvite({householdId}: Props): ReactNode {
  const app = useApp();
  const {shareSheet} = useServices();
  const {refusal, attempt} = useRefusal();
  const [invite, setInvite] = useState<string>();

  const makeInvite = useCallback(() => {
    attempt(() => createInvite(app, householdId).then(setInvite));
  }, [app, attempt, householdId]);
  useEffect(makeInvite, [makeInvite]);

  if (refusal) {
    return (
      <EmptyState
        icon="qrcode-remove"
        tone="low"
        title="Couldn’t make an invite"
        hint={refusal}
        action={{title: 'Retry', onPress: makeInvite}}
      />
    );
  }
  if (!invite) {
    return <Loading />;
  }
  return (
    <>
      <Card>
        <AppText role="heading" variant="title" align="center">
          Scan with the other phone
        </AppText>
        <AppText color="secondaryText" align="center">
          In Spareroll, choose “Join a household”.
        </AppText>
        <InviteCode invite={invite} />
        <AppText variant="label" align="center">
          For one person, within 24 hours
        </AppText>
      </Card>
      <Banner
        tone="low"
        icon="key-outline"
        message="This invite holds the household’s key. Give it only to someone you trust, in private."
      />
      <Button
        title="Send as text"
        variant="secondary"
        icon="send-outline"
        onPress={() =>
          toastFailure(() => shareSheet.shareText(inviteMessage(invite)))
        }
      />
    </>
  );
}
