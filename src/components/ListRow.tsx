import {ListItem} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {fonts, sizes, type ColorName} from '../context/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  valueColor?: ColorName;
  isDestructive?: boolean;
  onPress?(): void;
  /** A badge, or a control with its own tap, in place of the chevron. */
  accessory?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'primaryText',
  valueColor,
  isDestructive,
  onPress,
  accessory,
}: Props): ReactNode {
  // The titles keep this percentage of the row. A value that needs more wraps.
  const titleShare = Math.min(50 * useWindowDimensions().fontScale, 100);
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  const hasChevron = onPress && !accessory && !isDestructive;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'out' : iconColor} />}
      <Row style={styles.texts}>
        <View style={[styles.titles, {flexBasis: `${titleShare}%`}]}>
          <AppText
            variant="heading"
            color={isDestructive ? 'out' : 'text'}
            style={styles.title}>
            {title}
          </AppText>
          {!!subtitle && <AppText color="secondaryText">{subtitle}</AppText>}
        </View>
        {!!value && (
          <AppText variant="heading" color={valueColor} style={styles.value}>
            {value}
          </AppText>
        )}
      </Row>
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <ListItem pad={0} containerStyle={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={label}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {!!accessory && <View style={styles.accessory}>{accessory}</View>}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 0, paddingHorizontal: sizes.padding},
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: sizes.gap,
  },
  texts: {flex: 1, rowGap: 0},
  titles: {flexGrow: 1},
  title: {fontFamily: fonts.regular},
  value: {flexShrink: 1},
  accessory: {maxWidth: '50%', marginStart: sizes.gap},
});
