import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

type Props = {children: string};

export function GroupTitle({children}: Props): ReactNode {
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 6, marginHorizontal: 4},
});
