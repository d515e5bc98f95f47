import type {ReactNode} from 'react';
import {Group} from '../../../components/Group';
import {ListRow} from '../../../components/ListRow';
import {showToast} from '../../../components/toast';
import {useAction} from '../../../context/AppContext';
import {useConfirm} from '../../../context/ConfirmContext';
import type {AppStore} from '../../../store/appStore';
import {deleteRoom} from '../../../store/roomActions';
import type {Room} from '../../../types/records';
import {archiveRoom} from '../archiving';

type Props = {room: Room; onArchived(): void; onDeleted(): void};

export function RemoveRoomRows({
  room,
  onArchived,
  onDeleted,
}: Props): ReactNode {
  const run = useAction();
  const confirm = useConfirm();

  function archive(app: AppStore): void {
    archiveRoom(app, room);
    onArchived();
  }

  async function askToDelete(app: AppStore): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${room.name}?`,
      message:
        'Its history goes with it, and this can’t be undone. Its purchases stay in your spending.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteRoom(app, room.id);
      showToast(`Deleted ${room.name}.`);
      onDeleted();
    }
  }

  return (
    <Group>
      {!room.archived && (
        <ListRow
          icon="archive-outline"
          title="Archive room"
          subtitle="Hides it and keeps its history"
          onPress={() => run(archive)}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        title="Delete room"
        isDestructive
        onPress={() => run(askToDelete)}
      />
    </Group>
  );
}
