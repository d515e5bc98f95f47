import type {ReactNode} from 'react';
import {IconButton} from '../../../components/IconButton';
import {useAction} from '../../../context/AppContext';
import {useConfirm} from '../../../context/ConfirmContext';
import {deleteEntry} from '../../../store/stockActions';
import type {UsageEvent} from '../../../types/records';

type Props = {event: UsageEvent; title: string};

export function DeleteEntryButton({event, title}: Props): ReactNode {
  const confirm = useConfirm();
  const run = useAction();

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: `Delete “${title}”?`,
      message:
        event.kind === 'count'
          ? 'Any top-up that you entered with it goes too. You can then count again.'
          : 'It will no longer count as used.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isSure) {
      run(app => deleteEntry(app, event));
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={`Delete entry: ${title}`}
      color="secondaryText"
      onPress={askToDelete}
    />
  );
}
