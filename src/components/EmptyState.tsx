import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../context/theme';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {tones, type Tone} from './tones';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: Action;
};

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'info',
  action,
}: Props): ReactNode {
  const colors = useColors();
  const {color, ground} = tones[tone];
  return (
    <Card>
      <View style={styles.content}>
        <View style={[styles.disc, {backgroundColor: colors[ground]}]}>
          <Icon name={icon} color={color} size={36} />
        </View>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {!!hint && (
          <AppText color="secondaryText" align="center">
            {hint}
          </AppText>
        )}
        {action && <Button {...action} style={styles.button} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {gap: sizes.gap, paddingVertical: sizes.padding},
  disc: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {alignSelf: 'center', minWidth: 160, maxWidth: '100%', marginTop: 6},
});
