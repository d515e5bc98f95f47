import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {sizes} from '../context/theme';
import {AppText} from './AppText';
import {Row} from './Row';
import {toastFailure, type ToastOptions} from './toast';
import {Touchable} from './Touchable';
import {usePageMargins} from './usePagePadding';

/** On a screen narrower than this, at normal text size, the words need its space. */
const WIDTH_FOR_ADD_BUTTON = 260;

const config: ToastConfig = {
  // The library only slides a toast away, which would leave Undo within a
  // screen reader's reach.
  message: params => params.isVisible && <ToastBar {...params} />,
};

/** Shows toasts above the tab bar and beside the add button. */
export function ToastHost(): ReactNode {
  const {bottom} = usePageMargins();
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      bottomOffset={bottom + sizes.tabBar}
    />
  );
}

function ToastBar({
  text1,
  props: {onUndo},
  hide,
}: ToastConfigParams<ToastOptions>): ReactNode {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const fitsBesideButton = width / fontScale >= WIDTH_FOR_ADD_BUTTON;

  function undo(): void {
    hide();
    toastFailure(() => onUndo?.());
  }

  return (
    <Row style={[styles.bar, fitsBesideButton && styles.besideButton]}>
      <AppText color="onToast" style={styles.message}>
        {text1}
      </AppText>
      {onUndo && (
        <Touchable
          aria-label="Undo"
          onPress={undo}
          // Keeps the toast from taking a thumb that moves by 2 pt for a swipe.
          cancelable={false}
          style={styles.undo}>
          <AppText variant="heading" color="toastAction">
            Undo
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    alignContent: 'center',
    rowGap: 0,
    minHeight: sizes.addButton,
    marginHorizontal: sizes.padding,
    paddingHorizontal: sizes.padding,
    borderRadius: sizes.radius,
    backgroundColor: colors.toast,
  },
  besideButton: {marginRight: sizes.padding + sizes.addButton + sizes.gap},
  message: {flexGrow: 1, flexBasis: '65%', paddingVertical: 8},
  undo: {alignItems: 'center', justifyContent: 'center'},
}));
