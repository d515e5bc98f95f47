import {useIsFocused} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {StorageBanner} from '../components/StorageBanner';
import {useHouseholdId} from '../context/AppContext';
import {sizes} from '../context/theme';

type TabScreen = {children: ReactElement};
type StackScreen = TabScreen & {options: NativeStackNavigationOptions};

/** A screen that fails leaves the header, the tab bar and other screens working. */
export function tabLayout({children}: TabScreen): ReactElement {
  return (
    <>
      <UnderHeader />
      <TabContent>{children}</TabContent>
    </>
  );
}

export function stackLayout({options, children}: StackScreen): ReactElement {
  return (
    <>
      {options.headerShown !== false && <UnderHeader isBlue />}
      <ErrorBoundary fillsScreen>{children}</ErrorBoundary>
    </>
  );
}

/** Starts afresh for each household, so that no open sheet acts on the wrong one. */
function TabContent({children}: TabScreen): ReactNode {
  const householdId = useHouseholdId();
  return (
    <ErrorBoundary key={householdId} fillsScreen>
      {children}
    </ErrorBoundary>
  );
}

function UnderHeader({isBlue}: {isBlue?: boolean}): ReactNode {
  if (!useIsFocused()) {
    return null;
  }
  return (
    <>
      {isBlue && <StatusBar barStyle="light-content" />}
      <StorageBanner style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {margin: sizes.padding, marginBottom: 0},
});
