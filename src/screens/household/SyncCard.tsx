import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Row} from '../../components/Row';
import {SYNC_LOOKS} from '../../components/syncLooks';
import {showToast} from '../../components/toast';
import {useAction, useFormat, useToday} from '../../context/AppContext';
import {dayAt} from '../../domain/days';
import type {AppStore} from '../../store/appStore';
import {retrySync} from '../../store/sharingActions';
import {SYNC_STATE_TEXT, syncStateOf} from '../../store/sharingSelectors';
import type {Sharing} from '../../types/sharing';
import {plural} from '../../utils/words';

type Props = {sharing: Sharing};

export function SyncCard({sharing}: Props): ReactNode {
  const run = useAction();
  const {householdId, setAside, problem, progress} = sharing;
  const lastSync = useLastSyncText(sharing);
  const state = syncStateOf(sharing);

  function retry(app: AppStore): void {
    retrySync(app, householdId);
    showToast('Trying again…');
  }

  return (
    <Card
      title="Sync"
      accessory={
        <Badge text={SYNC_STATE_TEXT[state]} {...SYNC_LOOKS[state]} />
      }>
      {progress !== undefined && (
        <ProgressBar label="Catching up" fraction={progress} />
      )}
      <Fact name="Last sync" value={lastSync} />
      <Fact name="Waiting to send" value={waitingText(sharing)} />
      {setAside > 0 && (
        <Banner
          icon="tray-alert"
          message={`${plural(setAside, 'change')} set aside. Spareroll keeps what it could not read or send, and tries again. Updating the app may help.`}
        />
      )}
      {!!problem && (
        <Banner
          {...SYNC_LOOKS.offline}
          message={`${problem} What you log is saved here and sent later.`}
        />
      )}
      {(!!problem || setAside > 0) && (
        <Button
          title="Retry"
          variant="secondary"
          icon="refresh"
          onPress={() => run(retry)}
        />
      )}
    </Card>
  );
}

function Fact({name, value}: {name: string; value: string}): ReactNode {
  return (
    <Row spread accessible aria-label={`${name}, ${value}`}>
      <AppText color="secondaryText">{name}</AppText>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}

function useLastSyncText({lastSyncAt}: Sharing): string {
  const format = useFormat();
  const today = useToday();
  if (lastSyncAt === undefined) {
    return 'Not yet';
  }
  const day = format.dayOrToday(dayAt(lastSyncAt), today);
  return `${day} at ${format.time(lastSyncAt)}`;
}

function waitingText({phase, waiting}: Sharing): string {
  if (phase === 'creating') {
    return 'The whole home';
  }
  return waiting > 0 ? plural(waiting, 'change') : 'Nothing';
}
