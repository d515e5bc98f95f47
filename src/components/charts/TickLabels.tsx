import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {textStyles} from '../../context/theme';
import {AppText} from '../AppText';
import {PLOT_HEIGHT, PLOT_INSET} from './scale';

type Props = {labels: string[]};

/** The value of each grid line, level with it, from the lowest up. */
export function TickLabels({labels}: Props): ReactNode {
  const lineHeight =
    textStyles.caption.lineHeight * useWindowDimensions().fontScale;
  const overhang = lineHeight / 2 - PLOT_INSET;
  return (
    <View
      aria-hidden
      style={[
        styles.labels,
        {height: PLOT_HEIGHT + 2 * overhang, marginTop: -overhang},
      ]}>
      {labels.map((label, index) => (
        <AppText key={index} variant="caption" color="secondaryText">
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {flexDirection: 'column-reverse', justifyContent: 'space-between'},
});
