import {useHeaderHeight} from '@react-navigation/elements';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet} from 'react-native';
import {sizes} from '../../context/theme';
import {Page} from '../Page';

type Props = {children: ReactNode};

/**
 * A page whose fields stay above the keyboard. On iOS the scroll view insets
 * itself. An edge-to-edge Android window never shrinks, so there the page does.
 */
export function FormPage({children}: Props): ReactNode {
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.page}>
      <Page
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.fields}>
        {children}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  fields: {gap: sizes.padding},
});
