import {Button as BaseButton} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {sizes, type ColorName} from '../context/theme';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Look = Record<'fill' | 'border' | 'content', ColorName>;

const LOOKS = {
  primary: {fill: 'primary', border: 'primary', content: 'onPrimary'},
  secondary: {fill: 'card', border: 'primaryText', content: 'primaryText'},
  destructive: {fill: 'outTint', border: 'out', content: 'out'},
} satisfies Record<string, Look>;

const DISABLED_LOOK: Look = {
  fill: 'border',
  border: 'border',
  content: 'secondaryText',
};

/** What a shared part needs to offer a button of its own. */
export type Action = {title: string; onPress(): void};

export type ButtonProps = Action & {
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** For screen readers, when the title alone does not say enough. */
  label?: string;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  label = title,
  isBusy,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const look = disabled ? DISABLED_LOOK : LOOKS[variant];
  const paint = {
    backgroundColor: colors[look.fill],
    borderColor: colors[look.border],
  };
  return (
    <BaseButton
      aria-label={label}
      onPress={() => onPress()}
      // Android's ripple takes this colour. It is white otherwise, even on white.
      titleStyle={{color: colors[look.content]}}
      loading={isBusy}
      loadingProps={{color: colors[look.content]}}
      disabled={disabled}
      disabledStyle={paint}
      radius={sizes.radius}
      containerStyle={style}
      buttonStyle={[styles.button, paint]}>
      {icon && <Icon name={icon} color={look.content} size={20} />}
      <AppText
        variant="heading"
        color={look.content}
        align="center"
        style={styles.title}>
        {title}
      </AppText>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: sizes.padding,
    borderWidth: 1,
    gap: 8,
  },
  title: {flexShrink: 1},
});
