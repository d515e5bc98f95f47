import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import type {PhoneControls} from '../phone/controls';
import {phoneName} from '../standIns/phoneName';
import {Options} from './Options';
import {ReminderList} from './ReminderList';

type Props = {phone: PhoneControls};

export function Panel({phone}: Props): ReactNode {
  const conditions = useStore(phone.conditions);
  const {setState} = phone.conditions;
  const otherPhone = phoneName === 'a' ? 'b' : 'a';
  return (
    <>
      <p>
        This is phone {phoneName.toUpperCase()}.{' '}
        <a href={`?phone=${otherPhone}`} target="_blank">
          Open phone {otherPhone.toUpperCase()}
        </a>
      </p>
      <p>
        To invite it, choose Send as text here, and paste the downloaded message
        there.
      </p>
      <div className="buttons">
        <button onClick={phone.loadSample}>Load sample household</button>
        <button onClick={phone.reset}>Reset</button>
      </div>
      <Options
        title="Network"
        options={{Online: true, Offline: false}}
        value={conditions.isOnline}
        onChange={isOnline => setState({isOnline})}
      />
      <Options
        title="Notification permission"
        options={{Allow: 'granted', Refuse: 'refused'} as const}
        value={conditions.notificationAnswer}
        onChange={notificationAnswer => setState({notificationAnswer})}
      />
      <Options
        title="Camera permission"
        options={
          {
            Allow: 'granted',
            Refuse: 'refused',
            'No camera': 'noCamera',
          } as const
        }
        value={conditions.cameraAnswer}
        onChange={cameraAnswer => setState({cameraAnswer})}
      />
      <ReminderList
        reminders={conditions.reminders}
        onTap={phone.tapReminder}
      />
    </>
  );
}
