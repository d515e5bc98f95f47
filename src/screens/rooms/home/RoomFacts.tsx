import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Row';
import {STATE_LOOKS, StateBadge} from '../../../components/StateBadge';
import {Touchable} from '../../../components/Touchable';
import {useFormat, useToday} from '../../../context/AppContext';
import type {RoomOutlook} from '../../../domain/outlook';
import {rollsText} from '../../../utils/words';
import {StockBar} from '../StockBar';
import {
  CONFIDENCE_TEXT,
  countText,
  estimateText,
  isEstimated,
  runOutText,
} from '../stockText';

/** With less than this at normal text size, the card's button moves underneath. */
const NARROWEST_FACTS = 160;

type Props = {outlook: RoomOutlook};

/** The part of a card that opens the room. */
export function RoomFacts({outlook}: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const {fontScale} = useWindowDimensions();

  const {room, rollsLeft, state, runOut, prediction} = outlook;
  const estimate = estimateText(outlook, format);
  const threshold = `Low at ${room.threshold}`;
  const forecast = forecastText(outlook);
  const date = runOut && state !== 'out' && format.day(runOut.day, today);
  const isUnsure = prediction.confidence !== 'high';
  const confidence = date && isUnsure && CONFIDENCE_TEXT[prediction.confidence];
  const spoken = [
    room.name,
    estimate ?? rollsText(rollsLeft),
    STATE_LOOKS[state].text,
    threshold,
    forecast,
    date,
    confidence,
  ];
  const open = (): void => navigation.navigate('RoomDetail', {roomId: room.id});

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={open}
      onLongPress={open}
      style={[styles.facts, {flexBasis: NARROWEST_FACTS * fontScale}]}>
      <Row style={styles.line}>
        <AppText variant="heading" style={styles.text}>
          {room.name}
        </AppText>
        <StateBadge state={state} />
      </Row>
      <Row spread style={[styles.line, styles.count]}>
        <AppText variant="figure" style={styles.text}>
          {countText(outlook)}
        </AppText>
        <AppText color="secondaryText">{threshold}</AppText>
      </Row>
      <StockBar outlook={outlook} />
      <Row spread style={styles.line}>
        <AppText style={styles.text}>{forecast}</AppText>
        {date && <AppText color="secondaryText">{date}</AppText>}
      </Row>
      {confidence && (
        <AppText variant="caption" color="secondaryText">
          {confidence}
        </AppText>
      )}
      {estimate && (
        <AppText variant="caption" color="secondaryText">
          {estimate}
        </AppText>
      )}
    </Touchable>
  );
}

function forecastText(outlook: RoomOutlook): string {
  const {room, state, runOut} = outlook;
  if (room.isStorage && !runOut) {
    return 'Storage';
  }
  if (state === 'out' && runOut) {
    return isEstimated(outlook) ? 'Has probably run out' : 'Has run out';
  }
  return runOutText(runOut);
}

const styles = StyleSheet.create({
  // Takes nearly all the spare width while the button is beside it.
  facts: {flexGrow: 100, flexShrink: 1, gap: 6},
  line: {columnGap: 8, rowGap: 2},
  count: {alignItems: 'baseline', marginVertical: -4},
  text: {flexShrink: 1},
});
