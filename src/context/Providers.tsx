import {useState, type ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AboveKeyboard} from '../components/AboveKeyboard';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {ToastHost} from '../components/ToastHost';
import {NavigationRoot} from '../navigation/NavigationRoot';
import {createAppStore} from '../store/appStore';
import type {Services} from '../types/services';
import {AppProvider} from './AppContext';
import {ConfirmProvider} from './ConfirmContext';
import {AppThemeProvider, useColors, useIsDark} from './ThemeContext';

type Props = {services: Services; children: ReactNode};

/** Everything that a screen expects to find around it. */
export function Providers({services, children}: Props): ReactNode {
  const [app] = useState(() => createAppStore(services));
  return (
    <AppProvider app={app}>
      <AppThemeProvider>
        <Window>
          <ErrorBoundary fillsScreen>
            <ConfirmProvider>
              <NavigationRoot>
                <AboveKeyboard>{children}</AboveKeyboard>
              </NavigationRoot>
            </ConfirmProvider>
          </ErrorBoundary>
          <AboveKeyboard>
            <ToastHost />
          </AboveKeyboard>
        </Window>
      </AppThemeProvider>
    </AppProvider>
  );
}

function Window({children}: Pick<Props, 'children'>): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  return (
    <GestureHandlerRootView
      style={[styles.window, {backgroundColor: colors.page}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1},
});
