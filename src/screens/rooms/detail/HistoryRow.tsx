import {makeStyles} from '@rneui/themed';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useFormat, useHousehold, useToday} from '../../../context/AppContext';
import {sizes} from '../../../context/theme';
import {dayAt} from '../../../domain/days';
import type {HistoryEntry} from '../../../domain/history';
import {findById} from '../../../utils/lists';
import {factsText, rollsText} from '../../../utils/words';
import {DeleteEntryButton} from './DeleteEntryButton';

type Props = {entry: HistoryEntry; isFirst: boolean; isLast: boolean};

export const HistoryRow = memo(function RowOfHistory({
  entry,
  isFirst,
  isLast,
}: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const {at, kind, byMemberId} = entry.event;
  const who = useHousehold(
    household => findById(household.members, byMemberId)?.displayName,
  );
  const day = format.dayOrToday(dayAt(at), today);
  const {icon, title} = whatHappened(entry);
  const feedsPrediction = kind === 'use' || kind === 'count';

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={factsText(day, format.time(at), who)}
        value={`${entry.countAfter} left`}
        iconColor={entry.change > 0 ? 'ok' : 'secondaryText'}
        accessory={
          <View style={styles.action}>
            {feedsPrediction && (
              <DeleteEntryButton event={entry.event} title={title} />
            )}
          </View>
        }
      />
    </View>
  );
});

function whatHappened({event, change, countAfter, isOpening}: HistoryEntry): {
  icon: IconName;
  title: string;
} {
  const rolls = rollsText(Math.abs(event.delta));
  switch (event.kind) {
    case 'use':
      return {icon: 'minus-circle-outline', title: `Used ${rolls}`};
    case 'restock':
      return {icon: 'plus-circle-outline', title: `Restocked ${rolls}`};
    case 'move':
      return {
        icon: 'swap-horizontal',
        title: `Moved ${rolls} ${event.delta > 0 ? 'in' : 'out'}`,
      };
    case 'count':
      return {
        icon: 'tally-mark-5',
        title: `Counted ${countAfter}${change < 0 ? `, so ${-change} used` : ''}`,
      };
    case 'correction':
      return isOpening
        ? {icon: 'flag-outline', title: `Started with ${rollsText(countAfter)}`}
        : {icon: 'pencil-outline', title: `Corrected to ${countAfter}`};
  }
}

// The rows join up into one card, which a virtualized list cannot be wrapped in.
const useStyles = makeStyles(({colors}) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  action: {width: sizes.touchTarget, marginHorizontal: -sizes.gap},
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
  },
  last: {
    borderBottomLeftRadius: sizes.radius,
    borderBottomRightRadius: sizes.radius,
  },
}));
