import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {useFormat, useServices, useToday} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {shiftDay} from '../../domain/days';
import type {Day} from '../../types/records';
import {MOST_TEXT_SCALE} from './DayCell';

const A_SUNDAY = '2023-01-01';

type Props = {chosen: Day; onTurn(months: number): void; onToday(): void};

export function MonthHeader({chosen, onTurn, onToday}: Props): ReactNode {
  const {firstWeekday} = useServices().locale;
  const format = useFormat();
  const today = useToday();
  const week = Array.from({length: 7}, (_, index) =>
    shiftDay(A_SUNDAY, firstWeekday + index),
  );
  return (
    <View>
      <Row style={styles.bar}>
        <AppText role="heading" variant="title">
          {format.month(chosen)}
        </AppText>
        <View style={styles.buttons}>
          {chosen !== today && (
            <IconButton
              icon="calendar-today-outline"
              label="Go to today"
              onPress={onToday}
            />
          )}
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => onTurn(-1)}
          />
          <IconButton
            icon="chevron-right"
            label="Next month"
            onPress={() => onTurn(1)}
          />
        </View>
      </Row>
      <View aria-hidden style={styles.week}>
        {week.map(day => (
          <AppText
            key={day}
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={styles.weekday}>
            {format.weekday(day)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 0, paddingStart: sizes.padding, paddingEnd: 4},
  buttons: {flexDirection: 'row', marginStart: 'auto'},
  week: {flexDirection: 'row'},
  weekday: {flex: 1},
});
