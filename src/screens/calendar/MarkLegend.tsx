import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {sizes} from '../../context/theme';
import {ENTRY_LOOKS} from './entryLooks';

export function MarkLegend(): ReactNode {
  return (
    <Row aria-hidden style={styles.legend}>
      {Object.values(ENTRY_LOOKS).map(look => (
        <View key={look.name} style={styles.key}>
          <Icon name={look.shape} color={look.color} size={12} />
          <AppText variant="caption" color="secondaryText">
            {look.name}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    justifyContent: 'center',
    columnGap: sizes.padding,
    rowGap: 4,
    paddingHorizontal: sizes.gap,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
