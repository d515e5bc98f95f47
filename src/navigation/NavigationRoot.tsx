import {NavigationContainer, type Theme} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {SheetProvider} from '../context/SheetContext';
import {fonts, palettes} from '../context/theme';
import {useIsDark} from '../context/ThemeContext';

function navigationThemeFor(mode: keyof typeof palettes): Theme {
  const {primaryText, page, card, text, border, primary} = palettes[mode];
  return {
    dark: mode === 'dark',
    colors: {
      primary: primaryText,
      background: page,
      card,
      text,
      border,
      notification: primary,
    },
    fonts: {
      regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
      medium: {fontFamily: fonts.medium, fontWeight: 'normal'},
      bold: {fontFamily: fonts.bold, fontWeight: 'normal'},
      heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
    },
  };
}

const lightTheme = navigationThemeFor('light');
const darkTheme = navigationThemeFor('dark');

type Props = {children: ReactNode};

/** Sheets open inside the container, so that their content can navigate. */
export function NavigationRoot({children}: Props): ReactNode {
  const isDark = useIsDark();
  return (
    <NavigationContainer theme={isDark ? darkTheme : lightTheme}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
