import type {ViewStyle} from 'react-native';
import {sizes} from '../../context/theme';
import {useColors} from '../../context/ThemeContext';

type State = {hasError: boolean; isActive: boolean};

/** The outlined box that text and date fields share. */
export function useInputBox({hasError, isActive}: State): ViewStyle {
  const colors = useColors();
  const outline = isActive ? colors.primaryText : colors.outline;
  return {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: sizes.radius,
    borderColor: hasError ? colors.out : outline,
    backgroundColor: colors.card,
  };
}
