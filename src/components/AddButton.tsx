import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {sizes} from '../context/theme';
import {IconButton} from './IconButton';
import {usePageMargins} from './usePagePadding';

type Props = {label: string; onPress(): void};

/** Floats over the page before it, which makes room with `hasAddButton`. */
export function AddButton({label, onPress}: Props): ReactNode {
  const styles = useStyles();
  const {right, bottom} = usePageMargins();
  return (
    <IconButton
      icon="plus"
      color="onPrimary"
      size={28}
      label={label}
      onPress={onPress}
      style={[styles.button, {right, bottom}]}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    position: 'absolute',
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: sizes.addButton / 2,
    backgroundColor: colors.primary,
  },
}));
