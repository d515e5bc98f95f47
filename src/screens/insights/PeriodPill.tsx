import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {sizes} from '../../context/theme';
import {
  FOUR_WEEKS,
  TWELVE_MONTHS,
  TWELVE_WEEKS,
  type Period,
} from '../../domain/insights/periods';
import {periodText} from './insightsText';

const PERIODS = [FOUR_WEEKS, TWELVE_WEEKS, TWELVE_MONTHS];

type Props = {period: Period; onChange(period: Period): void};

export function PeriodPill({period, onChange}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Period" style={styles.pill}>
      {PERIODS.map(option => (
        <Touchable
          key={periodText(option)}
          role="radio"
          aria-checked={option === period}
          onPress={() => onChange(option)}
          style={[styles.option, option === period && styles.chosen]}>
          <AppText
            variant="label"
            align="center"
            color={option === period ? 'onPrimary' : 'primaryText'}>
            {periodText(option)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  pill: {
    gap: 0,
    borderRadius: sizes.touchTarget / 2 + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: sizes.gap,
    borderRadius: sizes.touchTarget / 2,
  },
  chosen: {backgroundColor: colors.primary},
}));
