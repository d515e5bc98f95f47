import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactNode} from 'react';
import {sizes, type ColorName} from '../context/theme';
import {useColors} from '../context/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

type Props = {
  name: IconName;
  color?: ColorName;
  size?: number;
};

/** Screen readers skip icons: the text or control around one says what it means. */
export function Icon({
  name,
  color = 'secondaryText',
  size = sizes.icon,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}
