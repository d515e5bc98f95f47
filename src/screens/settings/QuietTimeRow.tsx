import {useState, type ReactNode} from 'react';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useApp, useAppState, useFormat} from '../../context/AppContext';
import {useIsDark} from '../../context/ThemeContext';
import {toDayNumber} from '../../domain/days';
import {
  clockTimeAt,
  instantAt,
  type QuietHours,
} from '../../domain/reminders/quietHours';
import {changeSettings} from '../../store/settingsActions';

/** The picker needs a date, and today may be the one that skips an hour. */
const ORDINARY_DAY = toDayNumber('2025-01-15');

type Props = {setting: keyof QuietHours; icon: IconName; title: string};

export function QuietTimeRow({setting, icon, title}: Props): ReactNode {
  const app = useApp();
  const {DateTimePicker} = app.services;
  const format = useFormat();
  const isDark = useIsDark();
  const clockTime = useAppState(state => state.settings[setting]);
  const instant = instantAt(ORDINARY_DAY, clockTime);
  const [isPicking, setIsPicking] = useState(false);

  function pick(date: Date): void {
    setIsPicking(false);
    changeSettings(app, {[setting]: clockTimeAt(date.getTime())});
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={format.time(instant)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={title}
          value={new Date(instant)}
          isDark={isDark}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
