import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useRef, type ReactNode} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {sizes} from '../../context/theme';
import {usePagePadding} from '../usePagePadding';

const ROOM_FOR_HINT = 40;

type Props = {children: ReactNode};

/** A sheet's content. The keyboard shortens it, so it scrolls to the field in use. */
export function SheetScroller({children}: Props): ReactNode {
  const padding = usePagePadding();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  function revealField({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const field = TextInput.State.currentlyFocusedInput();
    if (field && content.current) {
      field.measureLayout(content.current, (_left, top, _width, height) => {
        const hidden = top + height + ROOM_FOR_HINT - layout.height;
        scroller.current?.scrollTo({y: Math.max(0, hidden), animated: false});
      });
    }
  }

  return (
    <BottomSheetScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}>
      <View ref={content} style={[padding, styles.content]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0, gap: sizes.padding},
});
