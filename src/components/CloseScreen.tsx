import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, type ReactNode} from 'react';

/**
 * Stands in for a screen whose record was deleted, and closes it. Any form is
 * gone by then, so nothing asks about unsaved edits.
 */
export function CloseScreen(): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      navigation.goBack();
    }, [navigation]),
  );
  return null;
}
