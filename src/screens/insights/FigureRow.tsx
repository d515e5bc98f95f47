import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Row';
import {sizes} from '../../context/theme';

type Props = {name: string; figure: string};

/** One of a chart's values, written out under it. */
export function FigureRow({name, figure}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible aria-label={`${name}, ${figure}`} spread style={styles.row}>
      <AppText style={styles.name}>{name}</AppText>
      <AppText variant="label">{figure}</AppText>
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {
    rowGap: 0,
    paddingTop: sizes.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  name: {flexShrink: 1},
}));
