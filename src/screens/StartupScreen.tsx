import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../components/EmptyState';
import {Loading} from '../components/Loading';
import {Page} from '../components/Page';
import {useApp} from '../context/AppContext';
import {loadStoredData} from '../store/load';

const PROBLEMS = {
  failed: {
    icon: 'database-alert-outline',
    tone: 'out',
    title: 'Your data couldn’t be opened',
    hint: 'Nothing has been changed or deleted. Try again, and restart your phone if this keeps happening.',
  },
  tooNew: {
    icon: 'update',
    tone: 'info',
    title: 'Update Spareroll',
    hint: 'A newer version saved the data on this phone. It is untouched, and will open once you update.',
  },
  keysLeft: {
    icon: 'key-alert-outline',
    tone: 'low',
    title: 'Deleting isn’t finished',
    hint: 'Your homes are deleted, but the phone’s secure storage for sharing keys couldn’t be cleared. Try again, and restart your phone if this keeps happening.',
  },
} as const;

type Props = {status: 'loading' | keyof typeof PROBLEMS};

/** Stands in for every screen until the stored data is open. */
export function StartupScreen({status}: Props): ReactNode {
  const app = useApp();
  if (status === 'loading') {
    return <Loading />;
  }
  return (
    <Page contentContainerStyle={styles.page}>
      <EmptyState
        {...PROBLEMS[status]}
        action={{title: 'Retry', onPress: () => loadStoredData(app)}}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center'},
});
