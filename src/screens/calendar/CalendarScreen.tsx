import {useMemo, useRef, useState, type ReactNode} from 'react';
import {View, type ScrollView} from 'react-native';
import {Page} from '../../components/Page';
import {useToday} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {useHouseholdOnShow} from '../../context/useHouseholdOnShow';
import {calendarMonthOf, firstOfMonth} from '../../domain/calendar';
import type {Day} from '../../types/records';
import {ChosenDay} from './ChosenDay';
import {MonthGrid} from './MonthGrid';
import {SuggestionCard} from './SuggestionCard';

export function CalendarScreen(): ReactNode {
  const household = useHouseholdOnShow();
  const today = useToday();
  const [picked, setPicked] = useState<Day>();
  const chosen = picked ?? today;
  const firstDay = firstOfMonth(chosen);
  const month = useMemo(
    () => calendarMonthOf(household, firstDay, today),
    [household, firstDay, today],
  );
  const page = useRef<ScrollView>(null);
  const [gridTop, setGridTop] = useState(0);

  // On most phones the day's card starts below the edge of the screen.
  function openDay(day: Day): void {
    setPicked(day);
    page.current?.scrollTo({y: gridTop - sizes.gap});
  }

  return (
    <Page ref={page}>
      <SuggestionCard household={household} onPlanned={setPicked} />
      <View onLayout={event => setGridTop(event.nativeEvent.layout.y)}>
        <MonthGrid
          month={month}
          chosen={chosen}
          onChoose={openDay}
          onTurnTo={setPicked}
        />
      </View>
      <ChosenDay day={chosen} entries={month.get(chosen) ?? []} />
    </Page>
  );
}
