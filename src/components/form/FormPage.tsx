import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes} from '../../context/theme';
import {Page} from '../Page';
import {useOwnsKeyboard} from '../useOwnsKeyboard';

type Props = {children: ReactNode};

/** A page whose fields stay above the keyboard. */
export function FormPage({children}: Props): ReactNode {
  const ownsKeyboard = useOwnsKeyboard();
  return (
    <Page
      automaticallyAdjustKeyboardInsets={ownsKeyboard}
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.fields}>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: {gap: sizes.padding},
});
