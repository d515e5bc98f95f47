import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useAppState} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import type {AppState} from '../../store/appStore';
import {
  activeSharing,
  SYNC_STATE_TEXT,
  syncStateOf,
  type SyncState,
} from '../../store/sharingSelectors';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {SYNC_LOOKS} from '../syncLooks';
import {tones} from '../tones';
import {Touchable} from '../Touchable';

/** An icon beside the home's name while all is well, and otherwise a line under it. */
export function SyncIndicator(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const state = useAppState(activeSyncState);
  if (!state) {
    return null;
  }

  const {icon, tone} = SYNC_LOOKS[state];
  const {color} = tones[tone];
  const label = `${SYNC_STATE_TEXT[state]}, open Household`;
  const open = (): void => navigation.navigate('Household');

  // Each log goes from syncing to synced, which must not move the page.
  if (state === 'synced' || state === 'syncing') {
    return (
      <IconButton icon={icon} color={color} label={label} onPress={open} />
    );
  }
  return (
    <Touchable aria-label={label} onPress={open} style={styles.line}>
      <Icon name={icon} color={color} size={20} />
      <AppText variant="label" color={color} style={styles.text}>
        {SYNC_STATE_TEXT[state]}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function activeSyncState(state: AppState): SyncState | undefined {
  const sharing = activeSharing(state);
  return sharing && syncStateOf(sharing);
}

const useStyles = makeStyles(({colors}) => ({
  line: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: {flex: 1},
}));
