import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {showToast} from '../components/toast';
import {useApp} from '../context/AppContext';
import {switchHousehold} from '../store/householdActions';
import type {ReminderTarget} from '../types/services';
import type {ScreenProps} from './types';

/**
 * Opens the room of a tapped reminder. It returns to the tabs first, so that a
 * form with unsaved edits can ask, and never finds another home under it.
 */
export function useReminderTaps(
  navigation: ScreenProps<'Tabs'>['navigation'],
): void {
  const app = useApp();
  const areTabsInFront = useIsFocused();
  const [target, setTarget] = useState<ReminderTarget>();

  useEffect(
    () =>
      app.services.reminders.onOpen(tapped => {
        setTarget(tapped);
        navigation.popTo('Tabs');
      }),
    [app, navigation],
  );

  useEffect(() => {
    if (!target || !areTabsInFront) {
      return;
    }
    setTarget(undefined);
    const {householdId, roomId} = target;
    if (app.getState().households.get(householdId)?.rooms.has(roomId)) {
      switchHousehold(app, householdId);
      navigation.navigate('RoomDetail', {roomId});
    } else {
      showToast('That room is no longer on this phone.');
    }
  }, [app, navigation, target, areTabsInFront]);
}
