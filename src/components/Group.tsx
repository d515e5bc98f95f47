import {Divider} from '@rneui/themed';
import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Card} from './Card';
import {GroupTitle} from './GroupTitle';

type Props = {
  title?: string;
  footnote?: string;
  children: ReactNode;
};

/** A titled card of list rows, with a line between each two. */
export function Group({title, footnote, children}: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.group}>
      {!!title && <GroupTitle>{title}</GroupTitle>}
      <Card style={styles.card}>
        <View>
          {Children.map(Children.toArray(children), (row, index) => (
            <>
              {index > 0 && <Divider color={colors.border} />}
              {row}
            </>
          ))}
        </View>
      </Card>
      {!!footnote && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 6},
  card: {padding: 0, overflow: 'hidden'},
  footnote: {marginHorizontal: 4},
});
