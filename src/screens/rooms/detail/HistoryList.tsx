import {useState, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {GroupTitle} from '../../../components/GroupTitle';
import {useOwnsKeyboard} from '../../../components/useOwnsKeyboard';
import {usePagePadding} from '../../../components/usePagePadding';
import {useHousehold} from '../../../context/AppContext';
import {sizes} from '../../../context/theme';
import {latestEntries} from '../../../domain/history';
import {logOf} from '../../../domain/roomLog';
import {HistoryRow} from './HistoryRow';

const ENTRIES_AT_A_TIME = 50;

type Props = {
  roomId: string;
  /** Shown above the history, and scrolled with it. */
  children: ReactNode;
};

/** Reads older events only as the end of the list comes near. */
export function HistoryList({roomId, children}: Props): ReactNode {
  const padding = usePagePadding();
  const ownsKeyboard = useOwnsKeyboard();
  const [limit, setLimit] = useState(ENTRIES_AT_A_TIME);
  const entries = useHousehold(household =>
    latestEntries(logOf(household, roomId), limit),
  );

  return (
    <FlatList
      data={entries}
      keyExtractor={entry => entry.event.id}
      renderItem={({item, index}) => (
        <HistoryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
      onEndReached={() => setLimit(entries.length + ENTRIES_AT_A_TIME)}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets={ownsKeyboard}
      contentContainerStyle={[padding, styles.rows]}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <GroupTitle>History</GroupTitle>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  rows: {gap: 0},
  header: {gap: sizes.gap, marginBottom: 6},
});
