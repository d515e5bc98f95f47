import {
  createTheme,
  ThemeProvider,
  useTheme,
  type CreateThemeOptions,
  type ThemeMode,
} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {useAppState} from './AppContext';
import {chartColors, palettes, type Palette} from './theme';

declare module '@rneui/themed' {
  export interface Colors extends Palette {}
}

function themeFor(mode: ThemeMode): CreateThemeOptions {
  const palette = palettes[mode];
  // RNEUI's own components look their colours up under these names.
  const colors = {
    ...palette,
    background: palette.card,
    white: palette.card,
    black: palette.text,
    grey3: palette.secondaryText,
    grey5: palette.border,
    divider: palette.border,
    disabled: palette.border,
    error: palette.out,
  };
  return createTheme({mode, lightColors: colors, darkColors: colors});
}

const themes = {light: themeFor('light'), dark: themeFor('dark')};

type Props = {children: ReactNode};

export function AppThemeProvider({children}: Props): ReactNode {
  const appearance = useAppState(state => state.settings.appearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  return <ThemeProvider theme={themes[mode]}>{children}</ThemeProvider>;
}

export function useColors(): Palette {
  return useTheme().theme.colors;
}

export function useChartColors(): string[] {
  return chartColors[useTheme().theme.mode];
}

export function useIsDark(): boolean {
  return useTheme().theme.mode === 'dark';
}
