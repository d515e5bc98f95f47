import type {ReactNode} from 'react';
import {Path, Rect, Svg} from 'react-native-svg';
import {useColors} from '../context/ThemeContext';

type Props = {size?: number};

/** The drawing in src/assets/logo.svg, with an app icon's rounded corners. */
export function Logo({size = 88}: Props): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={colors.primary} />
      <Path fill={colors.logoDeepShade} d="M34 42H48V61H34Z" />
      <Path
        fill={colors.onPrimary}
        d="M34 23H66A13 19 0 0 1 79 42V79L73.67 75.5L68.33 79L63 75.5L57.67 79L52.33 75.5L47 79V42H34Z"
      />
      <Path
        fill={colors.logoLightShade}
        d="M34 23A13 19 0 0 1 34 61A13 19 0 0 1 34 23Z"
      />
      <Path
        fill={colors.primary}
        d="M34 34.5A4.8 7.5 0 0 1 34 49.5A4.8 7.5 0 0 1 34 34.5Z"
      />
      <Path
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        d="M52.1 56H54.1M58.7 56H60.7M65.3 56H67.3M71.9 56H73.9"
      />
    </Svg>
  );
}
