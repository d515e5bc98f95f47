import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {sizes} from '../context/theme';
import {useColors} from '../context/ThemeContext';

export function Loading(): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      // Unlike View, it does not pass `aria-label` on to the phone.
      accessibilityLabel="Loading"
      size="large"
      color={colors.primaryText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: sizes.padding},
});
