import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Group} from '../../components/Group';
import {PillButton} from '../../components/PillButton';
import {Row} from '../../components/Row';
import {useFormat} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import type {CalendarEntry} from '../../domain/calendar';
import type {Day} from '../../types/records';
import {EntryRow} from './EntryRow';

type Props = {day: Day; entries: CalendarEntry[]};

export function ChosenDay({day, entries}: Props): ReactNode {
  const {navigate} = useNavigation();
  const format = useFormat();
  return (
    <Group title={format.fullDay(day)}>
      {entries.length === 0 && (
        <AppText color="secondaryText" style={styles.nothing}>
          Nothing on this day.
        </AppText>
      )}
      {entries.map(entry => (
        <EntryRow key={entry.id} entry={entry} day={day} />
      ))}
      <Row style={styles.buttons}>
        <PillButton
          icon="plus"
          title="Sale"
          label="Add sale"
          onPress={() => navigate('SaleForm', {day})}
          style={styles.button}
        />
        <PillButton
          icon="plus"
          title="Stock-up"
          label="Add stock-up"
          onPress={() => navigate('StockupForm', {day})}
          style={styles.button}
        />
        <PillButton
          icon="plus"
          title="Away"
          label="Add days away"
          onPress={() => navigate('TripForm', {day})}
          style={styles.button}
        />
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  nothing: {padding: sizes.padding},
  buttons: {gap: 6, padding: sizes.gap},
  button: {flexGrow: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 8},
});
