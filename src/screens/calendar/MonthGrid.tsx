import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Card} from '../../components/Card';
import {useServices, useToday} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {
  dayInOtherMonth,
  firstOfMonth,
  type CalendarMonth,
} from '../../domain/calendar';
import type {Day} from '../../types/records';
import {DayCell, ShownMonthContext} from './DayCell';
import {MarkLegend} from './MarkLegend';
import {MonthHeader} from './MonthHeader';

const NARROWEST_CARD = 7 * sizes.touchTarget + 2;
const SWIPE_DISTANCE = 24;
// The library reads its theme only once, so it holds nothing that dark mode changes.
const GRID_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 1};

type Props = {
  month: CalendarMonth;
  chosen: Day;
  onChoose(day: Day): void;
  /** Called with the day to show in another month. */
  onTurnTo(day: Day): void;
};

export function MonthGrid({
  month,
  chosen,
  onChoose,
  onTurnTo,
}: Props): ReactNode {
  const {firstWeekday} = useServices().locale;
  const today = useToday();
  // On a narrow phone the card takes from the page's margins, so that days stay tappable.
  const spareWidth =
    useWindowDimensions().width - 2 * sizes.padding - NARROWEST_CARD;
  const marginHorizontal = Math.min(0, spareWidth / 2);

  const turn = (months: number): void =>
    onTurnTo(dayInOtherMonth(chosen, months, today));
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    failOffsetY: [-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2],
    onDeactivate: ({canceled, translationX}) => {
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE) {
        turn(-Math.sign(translationX));
      }
    },
  });

  return (
    <Card style={[styles.card, {marginHorizontal}]}>
      <MonthHeader
        chosen={chosen}
        onTurn={turn}
        onToday={() => onTurnTo(today)}
      />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <ShownMonthContext value={{month, chosen, today, onChoose}}>
            <Calendar
              key={firstOfMonth(chosen)}
              current={chosen}
              firstDay={firstWeekday}
              hideExtraDays
              customHeader={NoHeader}
              dayComponent={DayCell}
              theme={GRID_THEME}
              style={styles.grid}
            />
          </ShownMonthContext>
        </View>
      </GestureDetector>
      <MarkLegend />
    </Card>
  );
}

/** The library's own header knows neither the phone's locale nor our theme. */
function NoHeader(): ReactNode {
  return null;
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingTop: 4},
  grid: {paddingLeft: 0, paddingRight: 0},
});
