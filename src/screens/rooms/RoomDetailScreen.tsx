import {useLayoutEffect, type ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {headerEditButton} from '../../components/headerEditButton';
import {useAction, useRoomOutlook} from '../../context/AppContext';
import type {ScreenProps} from '../../navigation/types';
import {unarchiveRoom} from './archiving';
import {HistoryList} from './detail/HistoryList';
import {PredictionCard} from './detail/PredictionCard';
import {RecentUsageCard} from './detail/RecentUsageCard';
import {StockCard} from './detail/StockCard';
import {RoomGone} from './RoomGone';
import {StockTools} from './StockTools';

export function RoomDetailScreen({
  navigation,
  route,
}: ScreenProps<'RoomDetail'>): ReactNode {
  const run = useAction();
  const outlook = useRoomOutlook(route.params.roomId);
  const room = outlook?.room;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: room?.name ?? 'Room',
      headerRight:
        room &&
        headerEditButton('Edit room', () =>
          navigation.navigate('RoomForm', {roomId: room.id}),
        ),
    });
  }, [navigation, room]);

  if (!room) {
    return <RoomGone />;
  }
  return (
    <HistoryList key={room.id} roomId={room.id}>
      {room.archived && (
        <Banner
          icon="archive-outline"
          message="This room is archived."
          action={{
            title: 'Restore',
            onPress: () => run(app => unarchiveRoom(app, room)),
          }}
        />
      )}
      <StockCard outlook={outlook} />
      {!room.archived && (
        <>
          <StockTools roomId={room.id} />
          <PredictionCard outlook={outlook} />
        </>
      )}
      <RecentUsageCard room={room} />
    </HistoryList>
  );
}
