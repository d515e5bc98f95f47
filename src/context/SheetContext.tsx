import {PortalProvider} from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {TapShield} from '../components/sheet/TapShield';
import {useRequiredContext} from './useRequiredContext';

/** What a sheet offers its content. Null outside a sheet. */
export const SheetContext = createContext<{
  setHasEdits(hasEdits: boolean): void;
} | null>(null);

const SheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

const IsSheetOpenContext = createContext(false);

type Props = {children: ReactNode};

/** Draws open sheets over its children, headers and tab bar included. */
export function SheetProvider({children}: Props): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  const isSheetOpen = sheetCount > 0;
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View
          style={styles.screens}
          collapsable={false}
          aria-hidden={isSheetOpen}>
          <IsSheetOpenContext value={isSheetOpen}>
            {children}
          </IsSheetOpenContext>
        </View>
        <TapShield isSheetOpen={isSheetOpen} />
      </PortalProvider>
    </SheetCountContext>
  );
}

export function useIsSheetOpen(): boolean {
  return useContext(IsSheetOpenContext);
}

/** Keeps screen readers out of the screens while a sheet covers them. */
export function useCoverScreens(isCovering: boolean): void {
  const setSheetCount = useRequiredContext(SheetCountContext);
  useEffect(() => {
    if (isCovering) {
      setSheetCount(count => count + 1);
      return () => setSheetCount(count => count - 1);
    }
  }, [isCovering, setSheetCount]);
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
