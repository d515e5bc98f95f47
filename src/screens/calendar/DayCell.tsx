import {makeStyles} from '@rneui/themed';
import {createContext, type ReactNode} from 'react';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {useRequiredContext} from '../../context/useRequiredContext';
import type {CalendarMonth} from '../../domain/calendar';
import type {Day} from '../../types/records';
import {ENTRY_LOOKS} from './entryLooks';

const MARK_SIZE = 10;
/** Seven days share one line, so their text cannot double in size. */
export const MOST_TEXT_SCALE = 1.5;

type ShownMonth = {
  month: CalendarMonth;
  chosen: Day;
  today: Day;
  onChoose(day: Day): void;
};

/** The grid makes its own cells, and hands them none of our props. */
export const ShownMonthContext = createContext<ShownMonth | null>(null);

type Props = {date?: DateData};

export function DayCell({date}: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const {month, chosen, today, onChoose} =
    useRequiredContext(ShownMonthContext);
  if (!date) {
    return null;
  }
  const day = date.dateString;
  const entries = month.get(day) ?? [];
  const looks = [...new Set(entries.map(entry => ENTRY_LOOKS[entry.type]))];
  const sales = entries.filter(entry => entry.type === 'sale');
  const name = `${day === today ? 'Today, ' : ''}${format.fullDay(day)}`;
  const isChosen = day === chosen;
  const numberColor = day < today ? 'secondaryText' : 'text';

  return (
    <Touchable
      aria-label={[name, ...looks.map(look => look.name)].join(', ')}
      aria-selected={isChosen}
      onPress={() => onChoose(day)}
      style={[
        styles.cell,
        sales.length > 0 && styles.inSale,
        sales.every(sale => sale.startDate === day) && styles.saleStart,
        sales.every(sale => sale.endDate === day) && styles.saleEnd,
      ]}>
      <View
        style={[
          styles.face,
          day === today && styles.today,
          isChosen && styles.chosen,
        ]}>
        <AppText
          variant="label"
          color={isChosen ? 'onPrimary' : numberColor}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {date.day}
        </AppText>
        <View style={styles.marks}>
          {looks.map(({shape, color}) => (
            <Icon
              key={shape}
              name={shape}
              color={isChosen ? 'onPrimary' : color}
              size={MARK_SIZE}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  cell: {alignSelf: 'stretch'},
  inSale: {backgroundColor: colors.okTint},
  saleStart: {
    borderTopStartRadius: sizes.radius,
    borderBottomStartRadius: sizes.radius,
  },
  saleEnd: {
    borderTopEndRadius: sizes.radius,
    borderBottomEndRadius: sizes.radius,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  today: {borderWidth: 1, borderColor: colors.primaryText},
  chosen: {borderColor: colors.primary, backgroundColor: colors.primary},
  marks: {height: MARK_SIZE + 2, flexDirection: 'row', alignItems: 'center'},
}));
