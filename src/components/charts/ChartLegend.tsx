import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {fonts, sizes} from '../../context/theme';
import {AppText} from '../AppText';
import {Row} from '../Row';

type Props = {parts: {name: string; color: string; value: string}[]};

/** Names each colour, with its part of the chosen column. */
export function ChartLegend({parts}: Props): ReactNode {
  return (
    <Row aria-hidden style={styles.legend}>
      {parts.map(({name, color, value}) => (
        <View key={color} style={styles.part}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <AppText variant="caption" color="secondaryText" style={styles.name}>
            {name}:
          </AppText>
          <AppText variant="caption" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {columnGap: sizes.gap, rowGap: 6},
  part: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5},
  swatch: {width: 10, height: 10, borderRadius: 3},
  name: {flexShrink: 1},
  // Wide enough for two digits, so that the legend holds still under a sliding finger.
  value: {minWidth: 16, fontFamily: fonts.medium},
});
