import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, textStyles} from '../../context/theme';
import {AppText} from '../AppText';

const LETTER_WIDTH = 6.5;
/** A longer label is shortened rather than push its neighbours out. */
const MOST_LETTERS = 7;

type Props = {labels: string[]; width: number};

/** Labels the last column, and as many before it as fit. */
export function ColumnLabels({labels, width}: Props): ReactNode {
  const {fontScale} = useWindowDimensions();
  const letters = Math.min(
    MOST_LETTERS,
    Math.max(...labels.map(label => label.length)),
  );
  const textWidth = (letters + 1) * LETTER_WIDTH * fontScale;
  const columnWidth = width / labels.length;
  const columnsPerLabel = Math.ceil(textWidth / columnWidth);
  const slotWidth = columnsPerLabel * columnWidth;

  return (
    <View
      aria-hidden
      style={{height: textStyles.caption.lineHeight * fontScale}}>
      {labels.map((label, index) => {
        const centre = (index + 0.5) * columnWidth;
        const hasSlot =
          width > 0 && (labels.length - 1 - index) % columnsPerLabel === 0;
        const staysOnCard = centre - textWidth / 2 >= -sizes.padding;
        return (
          hasSlot &&
          staysOnCard && (
            <AppText
              key={index}
              variant="caption"
              color="secondaryText"
              align="center"
              numberOfLines={1}
              style={[
                styles.label,
                {left: centre - slotWidth / 2, width: slotWidth},
              ]}>
              {label}
            </AppText>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute'},
});
