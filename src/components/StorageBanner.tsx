import {useEffect, type ComponentProps, type ReactNode} from 'react';
import {useApp, useAppState} from '../context/AppContext';
import {unseenDamageCount} from '../store/selectors';
import {acknowledgeDamage} from '../store/settingsActions';
import {announce} from './announce';
import {Banner} from './Banner';

const SAVE_FAILED = 'Your latest changes aren’t saved. Is this phone full?';
const DAMAGED = 'Some saved data was damaged and set aside. Check your counts.';

type Props = Pick<ComponentProps<typeof Banner>, 'style'>;

/** Reports a save that is failing, or stored values that could not be read. */
export function StorageBanner({style}: Props): ReactNode {
  const app = useApp();
  const isSaveFailing = useAppState(state => state.isSaveFailing);
  const hasDamage = useAppState(unseenDamageCount) > 0;

  useEffect(() => {
    if (isSaveFailing) {
      announce(SAVE_FAILED);
    }
  }, [isSaveFailing]);

  if (isSaveFailing) {
    return (
      <Banner
        tone="out"
        icon="content-save-alert-outline"
        message={SAVE_FAILED}
        action={{title: 'Retry', onPress: app.writes.retryNow}}
        style={style}
      />
    );
  }
  if (hasDamage) {
    return (
      <Banner
        tone="low"
        icon="alert-outline"
        message={DAMAGED}
        action={{title: 'Got it', onPress: () => acknowledgeDamage(app)}}
        style={style}
      />
    );
  }
  return null;
}
