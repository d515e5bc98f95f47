import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState, type ReactNode} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {useConfirm} from '../../context/ConfirmContext';
import {SheetContext, useCoverScreens} from '../../context/SheetContext';
import {DISCARD_EDITS} from '../ConfirmDialog';
import {hideToast} from '../toast';
import {SheetPanel} from './SheetPanel';

type Props = {
  title: string;
  onClose(): void;
  children: ReactNode;
};

/**
 * A bottom sheet that is open for as long as it is mounted. While another
 * screen is in front of its own, it hides and keeps what was typed.
 */
export function Sheet({title, onClose, children}: Props): ReactNode {
  const confirm = useConfirm();
  const isShown = useIsFocused();
  const [hasEdits, setHasEdits] = useState(false);
  const sheet = useMemo(() => ({setHasEdits}), []);
  useCoverScreens(isShown);
  // A toast from before would lie over the sheet's fields.
  useEffect(hideToast, []);
  // A field keeps the keyboard open while a sheet covers it, or while its sheet hides.
  useEffect(() => Keyboard.dismiss(), [isShown]);

  const askToClose = useCallback(async () => {
    if (!hasEdits || (await confirm(DISCARD_EDITS))) {
      onClose();
    }
  }, [confirm, hasEdits, onClose]);

  useEffect(() => {
    if (isShown) {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        askToClose();
        return true;
      });
      return () => back.remove();
    }
  }, [askToClose, isShown]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-hidden={!isShown}
        // A view that draws nothing is left out natively, and would get no gesture.
        collapsable={false}
        onAccessibilityEscape={askToClose}
        style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}>
        <SheetPanel
          title={title}
          canSwipeAway={!hasEdits}
          onSwipedAway={onClose}
          onAskToClose={askToClose}>
          <SheetContext value={sheet}>{children}</SheetContext>
        </SheetPanel>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  hidden: {opacity: 0, pointerEvents: 'none', zIndex: -1},
});
