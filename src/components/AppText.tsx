import type {ReactNode, Ref} from 'react';
import {Text, type TextProps} from 'react-native';
import {textStyles, type ColorName} from '../context/theme';
import {useColors} from '../context/ThemeContext';

type Props = TextProps & {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  align?: 'center' | 'right';
  ref?: Ref<Text>;
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}
