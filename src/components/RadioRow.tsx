import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../context/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  subtitle: string;
  /** For screen readers. By default: title and subtitle. */
  label?: string;
  isChosen: boolean;
  onChoose(): void;
  badge?: ReactNode;
  /** A control with its own tap. */
  accessory?: ReactNode;
};

/** One choice in a list that is too long or too wordy for chips. */
export function RadioRow({
  title,
  subtitle,
  label = `${title}, ${subtitle}`,
  isChosen,
  onChoose,
  badge,
  accessory,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={label}
        onPress={() => onChoose()}
        style={styles.choice}>
        <Icon
          name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
          color={isChosen ? 'primaryText' : 'secondaryText'}
        />
        <Row spread style={styles.texts}>
          <View style={styles.titles}>
            <AppText variant="heading">{title}</AppText>
            <AppText color="secondaryText">{subtitle}</AppText>
          </View>
          {badge}
        </Row>
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingStart: sizes.padding, paddingEnd: 4},
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: sizes.gap,
  },
  texts: {flex: 1, rowGap: 4},
  titles: {flexGrow: 1, flexBasis: '60%'},
});
