import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {DOUBLE_TAP_MS} from '../doubleTap';

type Props = {isSheetOpen: boolean};

/**
 * Lies unseen under a sheet, and stays for a moment after it has closed, so
 * that a double tap on its button does not reach the screen behind.
 */
export function TapShield({isSheetOpen}: Props): ReactNode {
  const [isUp, setIsUp] = useState(false);

  useEffect(() => {
    if (isSheetOpen) {
      setIsUp(true);
    } else if (isUp) {
      const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isSheetOpen, isUp]);

  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
