import {useIsFocused} from '@react-navigation/native';
import {useIsSheetOpen} from '../context/SheetContext';

/**
 * For `automaticallyAdjustKeyboardInsets`. Left on behind a sheet or another
 * screen, it has iOS scroll this one away whenever a number pad opens there.
 */
export function useOwnsKeyboard(): boolean {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  return isFocused && !isSheetOpen;
}
