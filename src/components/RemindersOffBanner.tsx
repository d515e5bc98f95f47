import type {ReactNode} from 'react';
import {useAction, useAppState} from '../context/AppContext';
import {askForNotifications} from '../store/notificationPermission';
import {Banner} from './Banner';

export function RemindersOffBanner(): ReactNode {
  const run = useAction();
  const permission = useAppState(state => state.notificationPermission);
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const actions = {
    notAsked: {title: 'Turn on', onPress: () => run(askForNotifications)},
    refused: {
      title: 'Open phone settings',
      onPress: () => run(app => app.services.system.openSettings()),
    },
  };
  return (
    <Banner
      icon="bell-off-outline"
      message="Notifications are off, so Spareroll can’t remind you before the paper runs out."
      action={actions[permission]}
    />
  );
}
