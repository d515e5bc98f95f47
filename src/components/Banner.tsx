import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {sizes} from '../context/theme';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {PillButton} from './PillButton';
import {tones, type Tone} from './tones';

type Props = {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  message,
  icon = 'information-outline',
  tone = 'info',
  action,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const {color, ground} = tones[tone];
  return (
    <View
      style={[
        styles.banner,
        {backgroundColor: colors[ground], borderColor: colors[color]},
        style,
      ]}>
      <Icon name={icon} color={color} size={20} />
      <View style={styles.content}>
        <AppText>{message}</AppText>
        {action && <PillButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: sizes.gap,
    padding: 12,
    borderRadius: sizes.radius,
    borderWidth: 1,
  },
  content: {flex: 1, gap: 8},
});
