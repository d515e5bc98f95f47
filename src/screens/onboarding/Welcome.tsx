import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {Row} from '../../components/Row';
import {sizes} from '../../context/theme';

const PROMISES: {icon: IconName; text: string}[] = [
  {icon: 'gesture-tap', text: 'One tap logs a finished roll'},
  {icon: 'calendar-clock-outline', text: 'See when you will run out'},
  {icon: 'cart-check', text: 'The shopping list fills itself'},
];

export function Welcome(): ReactNode {
  return (
    <View style={styles.welcome}>
      <Row style={styles.brand}>
        <Logo size={64} />
        <View style={styles.words}>
          <AppText role="heading" variant="figure">
            Spareroll
          </AppText>
          <AppText color="secondaryText">
            Never run out of toilet paper.
          </AppText>
        </View>
      </Row>
      {PROMISES.map(({icon, text}) => (
        <View key={icon} style={styles.promise}>
          <Icon name={icon} color="primaryText" />
          <AppText style={styles.words}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: {gap: 8, paddingVertical: sizes.gap},
  brand: {gap: sizes.padding, marginBottom: 8},
  promise: {flexDirection: 'row', alignItems: 'center', gap: sizes.gap},
  words: {flexShrink: 1},
});
