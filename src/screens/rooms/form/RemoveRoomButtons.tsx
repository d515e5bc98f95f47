import {Divider} from '@rneui/themed';
import type {ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {DeleteButton} from '../../../components/DeleteButton';
import {showToast} from '../../../components/toast';
import {useAction, useApp} from '../../../context/AppContext';
import {deleteRoom} from '../../../store/roomActions';
import type {Room} from '../../../types/records';
import {archiveRoom} from '../archiving';

type Props = {room: Room; onArchived(): void; onDeleted(): void};

export function RemoveRoomButtons({
  room,
  onArchived,
  onDeleted,
}: Props): ReactNode {
  const app = useApp();
  const run = useAction();

  function archive(): void {
    archiveRoom(app, room);
    onArchived();
  }

  function remove(): void {
    deleteRoom(app, room.id);
    showToast(`Deleted ${room.name}.`);
    onDeleted();
  }

  return (
    <>
      <Divider />
      {!room.archived && (
        <>
          <AppText color="secondaryText">
            Archiving takes the room off Home and keeps its history.
          </AppText>
          <Button
            title="Archive room"
            variant="secondary"
            onPress={() => run(archive)}
          />
        </>
      )}
      <DeleteButton
        noun="room"
        consequence={`The history of ${room.name} goes with it, for good. Its purchases stay in your spending.`}
        onDelete={remove}
      />
    </>
  );
}
