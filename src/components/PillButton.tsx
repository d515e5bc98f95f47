import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {sizes} from '../context/theme';
import {AppText} from './AppText';
import type {ButtonProps} from './Button';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Props = Omit<ButtonProps, 'variant' | 'isBusy' | 'disabled'>;

/** A light button for a side action, as wide as its title. */
export function PillButton({
  title,
  onPress,
  icon,
  label = title,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}

      style={[styles.pill, style]}>
      {icon && <Icon name={icon} color="primaryText" size={20} />}
      <AppText variant="label" color="primaryText" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: sizes.padding,
    paddingVertical: 4,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: {flexShrink: 1},
}));
