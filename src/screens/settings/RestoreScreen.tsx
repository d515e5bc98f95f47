import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Page} from '../../components/Page';
import {ProgressBar} from '../../components/ProgressBar';
import {showToast} from '../../components/toast';
import {useRefusal} from '../../components/useRefusal';
import {useAction} from '../../context/AppContext';
import type {Backup} from '../../domain/backup';
import type {ScreenProps} from '../../navigation/types';
import type {AppStore} from '../../store/appStore';
import {pickBackup, restoreBackup} from '../../store/restoreActions';
import {BackupContents} from './BackupContents';
import {useProgress} from './useProgress';

export function RestoreScreen({navigation}: ScreenProps<'Restore'>): ReactNode {
  const run = useAction();
  const {fraction, track} = useProgress();
  const [backup, setBackup] = useState<Backup | null>(null);
  const {refusal, attempt} = useRefusal();
  const [isRestored, setIsRestored] = useState(false);
  const isBusy = fraction !== undefined;

  // It ends by switching homes, which must not happen under another screen.
  usePreventRemove(isBusy && backup !== null, () =>
    showToast('Still restoring. This won’t take long.'),
  );
  useEffect(() => {
    if (isRestored && !isBusy) {
      navigation.popTo('Tabs', {screen: 'Home'});
    }
  }, [isRestored, isBusy, navigation]);

  async function chooseFile(app: AppStore): Promise<void> {
    setBackup(null);
    await attempt(() =>
      track(onProgress => pickBackup(app, onProgress).then(setBackup)),
    );
  }

  function restore(app: AppStore, chosen: Backup): Promise<void> {
    return track(async onProgress => {
      await restoreBackup(app, chosen, onProgress);
      showToast('Backup restored.');
      setIsRestored(true);
    });
  }

  if (isBusy) {
    const doing = backup ? 'Restoring…' : 'Reading the file…';
    return (
      <Page>
        <Card title={doing}>
          <ProgressBar label={doing} fraction={fraction} />
        </Card>
      </Page>
    );
  }
  if (backup) {
    return (
      <Page>
        <BackupContents backup={backup} />
        <Button
          title="Restore"
          disabled={isRestored}
          onPress={() => run(app => restore(app, backup))}
        />
        <Button
          title="Choose another file"
          variant="secondary"
          onPress={() => run(chooseFile)}
        />
      </Page>
    );
  }
  return (
    <Page>
      {!!refusal && (
        <Banner tone="out" icon="file-alert-outline" message={refusal} />
      )}
      <EmptyState
        icon="backup-restore"
        title="Bring a home back"
        hint="Choose a backup that Spareroll made on any phone. You will see what it holds before it is restored."
        action={{title: 'Choose a file', onPress: () => run(chooseFile)}}
      />
    </Page>
  );
}
