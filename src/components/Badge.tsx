import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {fonts} from '../context/theme';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {tones, type Tone} from './tones';

type Props = {text: string; tone?: Tone; icon?: IconName};

export function Badge({text, tone = 'neutral', icon}: Props): ReactNode {
  const colors = useColors();
  const {color, ground} = tones[tone];
  return (
    <View style={styles.slot}>
      <View style={[styles.badge, {backgroundColor: colors[ground]}]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <AppText variant="caption" color={color} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its text, in a column as well as in a row.
  slot: {flexDirection: 'row', maxWidth: '100%'},
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 12,
  },
  text: {flexShrink: 1, fontFamily: fonts.medium},
});
