import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AddButton} from '../../components/AddButton';
import {EmptyState} from '../../components/EmptyState';
import {RemindersOffBanner} from '../../components/RemindersOffBanner';
import {usePagePadding} from '../../components/usePagePadding';
import {useAppState, useHousehold} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {activeRooms} from '../../domain/rooms';
import type {TabProps} from '../../navigation/types';
import type {Room} from '../../types/records';
import {CatchUpCard, isCatchingUp} from '../household/CatchUpCard';
import {ArchiveLink} from './home/ArchiveLink';
import {RoomCard} from './home/RoomCard';
import {RunOutSummary} from './home/RunOutSummary';
import {StockTools} from './StockTools';

/** The cards come first, unless they would push Count and Move far out of reach. */
const MOST_ROOMS_ABOVE_TOOLS = 5;

/** Only the cards and the summary read the counts, so a tap leaves the list itself alone. */
export function HomeScreen({navigation}: TabProps<'Home'>): ReactNode {
  const padding = usePagePadding({hasAddButton: true});
  const rooms = useHousehold(household => activeRooms(household.rooms));
  const isBehind = useAppState(isCatchingUp);
  const isLongList = rooms.length > MOST_ROOMS_ABOVE_TOOLS;
  const openNewRoom = (): void => navigation.navigate('RoomForm');

  return (
    <>
      <FlatList
        data={rooms}
        renderItem={renderCard}
        initialNumToRender={6}
        contentContainerStyle={padding}
        ListHeaderComponent={
          rooms.length > 0 ? (
            <View style={styles.stack}>
              {isBehind ? <CatchUpCard /> : <RunOutSummary />}
              <RemindersOffBanner />
              {isLongList && <StockTools />}
            </View>
          ) : null
        }
        ListEmptyComponent={
          isBehind ? (
            <CatchUpCard />
          ) : (
            <EmptyState
              icon="paper-roll-outline"
              title="Add your first room."
              hint="Each bathroom or closet keeps its own count."
              action={{title: 'Add a room', onPress: openNewRoom}}
            />
          )
        }
        ListFooterComponent={
          <View style={styles.stack}>
            {rooms.length > 0 && !isLongList && <StockTools />}
            <ArchiveLink />
          </View>
        }
      />
      <AddButton label="Add room" onPress={openNewRoom} />
    </>
  );
}

function renderCard({item}: {item: Room}): ReactElement {
  return <RoomCard roomId={item.id} />;
}

const styles = StyleSheet.create({
  stack: {gap: sizes.gap},
});
