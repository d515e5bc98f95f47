import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {PillButton} from '../../components/PillButton';
import {useAction, useHousehold} from '../../context/AppContext';
import {roomsInOrder} from '../../domain/rooms';
import type {ScreenProps} from '../../navigation/types';
import {unarchiveRoom} from './archiving';

export function ArchivedRoomsScreen({
  navigation,
}: ScreenProps<'ArchivedRooms'>): ReactNode {
  const run = useAction();
  const rooms = useHousehold(household =>
    roomsInOrder(household.rooms).filter(room => room.archived),
  );

  if (rooms.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="archive-outline"
          title="No archived rooms"
          hint="To put a room aside and keep its history, edit it and choose “Archive room”."
        />
      </Page>
    );
  }
  return (
    <Page>
      <Group footnote="These rooms stay in your charts. They are left out of Home, the list, reminders and the run-out date.">
        {rooms.map(room => (
          <ListRow
            key={room.id}
            title={room.name}
            subtitle="See its history"
            onPress={() => navigation.navigate('RoomDetail', {roomId: room.id})}
            accessory={
              <PillButton
                title="Restore"
                label={`Restore ${room.name}`}
                onPress={() => run(app => unarchiveRoom(app, room))}
              />
            }
          />
        ))}
      </Group>
    </Page>
  );
}
