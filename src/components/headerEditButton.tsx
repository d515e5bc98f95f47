import type {ReactNode} from 'react';
import {IconButton} from './IconButton';

/** A pencil for a screen's `headerRight` option. */
export function headerEditButton(
  label: string,
  onPress: () => void,
): () => ReactNode {
  return () => (
    <IconButton
      icon="pencil-outline"
      label={label}
      color="onPrimary"
      onPress={onPress}
    />
  );
}
