import {format} from 'date-fns';
import type {ReactNode} from 'react';
import type {Reminder, ReminderTarget} from '../../src/types/services';

type Props = {reminders: Reminder[]; onTap(target: ReminderTarget): void};

export function ReminderList({reminders, onTap}: Props): ReactNode {
  return (
    <fieldset>
      <legend>Scheduled reminders</legend>
      {reminders.length === 0 && <p>None</p>}
      {reminders
        .toSorted((a, b) => a.at - b.at)
        .map(({id, at, title, body, householdId, roomId}) => (
          <button
            key={id}
            className="reminder"
            onClick={() => onTap({householdId, roomId})}>
            <small>{format(at, 'EEE d MMM, HH:mm')}</small>
            <strong>{title}</strong>
            {body}
          </button>
        ))}
    </fieldset>
  );
}
