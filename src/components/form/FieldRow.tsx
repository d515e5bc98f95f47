import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes} from '../../context/theme';
import {Row} from '../Row';

const NARROWEST_FIELD = 130;

type Props = {children: ReactNode};

/** Short fields side by side, or one under another when the text is large. */
export function FieldRow({children}: Props): ReactNode {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <Row style={styles.row}>
      {Children.map(
        children,
        field =>
          field && <View style={[styles.cell, {flexBasis}]}>{field}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', rowGap: sizes.padding},
  cell: {flexGrow: 1, flexShrink: 1},
});
