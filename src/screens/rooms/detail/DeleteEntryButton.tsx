import type {ReactNode} from 'react';
import {IconButton} from '../../../components/IconButton';
import {useAskToDelete} from '../../../components/useAskToDelete';
import {deleteEntry} from '../../../store/stockActions';
import type {UsageEvent} from '../../../types/records';

type Props = {event: UsageEvent; title: string};

export function DeleteEntryButton({event, title}: Props): ReactNode {
  const askToDelete = useAskToDelete();
  const question = {
    title: `Delete “${title}”?`,
    message:
      event.kind === 'count'
        ? 'Any top-up that you entered with it goes too. You can then count again.'
        : 'It will no longer count as used.',
  };
  return (
    <IconButton
      icon="trash-can-outline"
      label={`Delete entry: ${title}`}
      color="secondaryText"
      onPress={() => askToDelete(question, app => deleteEntry(app, event))}
    />
  );
}
