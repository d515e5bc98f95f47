import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../context/theme';
import {useColors} from '../context/ThemeContext';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Without one, screen readers skip the bar: the text beside it says the same. */
  label?: string;
};

export function ProgressBar({
  fraction,
  color = 'primary',
  label,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: {height: '100%', borderRadius: 6},
}));
