import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../context/theme';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** A button of any look that is large enough for a thumb and dims when pressed. */
export function Touchable({style, ...pressableProps}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  dimmed: {opacity: 0.5},
});
