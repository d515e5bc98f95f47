import {Card as BaseCard} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {sizes} from '../context/theme';
import {AppText} from './AppText';
import {Row} from './Row';

type Props = {
  title?: string;
  /** Shown to the right of the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({title, accessory, style, children}: Props): ReactNode {
  return (
    <BaseCard
      containerStyle={[styles.card, style]}
      wrapperStyle={styles.content}>
      {title !== undefined && (
        <Row spread>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </BaseCard>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: 0,
    padding: sizes.padding,
    borderRadius: sizes.radius,
    elevation: 0,
    shadowOpacity: 0,
  },
  content: {gap: sizes.gap},
  title: {flexShrink: 1},
});
