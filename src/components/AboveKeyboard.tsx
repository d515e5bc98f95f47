import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';

type Props = {children: ReactNode};

/**
 * Fills the window down to Android's keyboard, which an edge-to-edge window no
 * longer does by itself. On iOS, scroll views and toasts move on their own.
 */
export function AboveKeyboard({children}: Props): ReactNode {
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1, pointerEvents: 'box-none'},
});
