import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Page} from '../../components/Page';
import {PillButton} from '../../components/PillButton';
import {Row} from '../../components/Row';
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
      <AppText color="secondaryText">
        These rooms stay in your charts. They are left out of Home, the list,
        reminders and the run-out date.
      </AppText>
      {rooms.map(room => (
        <Card key={room.id} title={room.name}>
          <Row>
            <PillButton
              icon="archive-arrow-up-outline"
              title="Restore"
              label={`Restore ${room.name}`}
              onPress={() => run(app => unarchiveRoom(app, room))}
            />
            <PillButton
              icon="history"
              title="History"
              label={`History of ${room.name}`}
              onPress={() =>
                navigation.navigate('RoomDetail', {roomId: room.id})
              }
            />
          </Row>
        </Card>
      ))}
    </Page>
  );
}
