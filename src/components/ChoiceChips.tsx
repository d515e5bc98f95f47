import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {sizes} from '../context/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

export type Choice<Value> = {value: Value; label: string};

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
};

export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-label={choice.label}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, isChosen && styles.chosen]}>
            {isChosen && <Icon name="check" color="onPrimary" size={16} />}
            <AppText
              variant="label"
              color={isChosen ? 'onPrimary' : 'text'}
              style={styles.label}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  chips: {gap: 8},
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
