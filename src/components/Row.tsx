import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {sizes} from '../context/theme';

type Props = ViewProps & {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
};

/** Lays its children side by side, and on more lines when large text needs them. */
export function Row({spread, style, ...viewProps}: Props): ReactNode {
  return (
    <View {...viewProps} style={[styles.row, spread && styles.spread, style]} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: sizes.gap,
  },
  spread: {justifyContent: 'space-between'},
});
