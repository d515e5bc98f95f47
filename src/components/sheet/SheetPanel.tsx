import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {makeStyles} from '@rneui/themed';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {AccessibilityInfo, View, type Text} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../../context/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {SheetScroller} from './SheetScroller';

// The library's indexes for a sheet's two positions.
const OPEN = 0;
const CLOSED = -1;

type Props = {
  title: string;
  canSwipeAway: boolean;
  onSwipedAway(): void;
  onAskToClose(): void;
  children: ReactNode;
};

/** What a Sheet looks like. */
export function SheetPanel({
  title,
  canSwipeAway,
  onSwipedAway,
  onAskToClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heading = useRef<Text>(null);
  const [hasOpened, setHasOpened] = useState(false);

  function finishOpening(index: number): void {
    if (index === OPEN && heading.current) {
      setHasOpened(true);
      AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={OPEN}
        disappearsOnIndex={CLOSED}
        pressBehavior={OPEN}
        // Not while it slides in, so that a double tap does not close it again.
        onPress={hasOpened ? onAskToClose : undefined}
      />
    ),
    [hasOpened, onAskToClose],
  );

  return (
    <BottomSheet
      // Otherwise VoiceOver reads the whole sheet as one control.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + sizes.gap}
      enablePanDownToClose={canSwipeAway}
      onChange={finishOpening}
      onClose={onSwipedAway}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}>
      <SheetScroller>
        <View style={styles.header}>
          <AppText
            ref={heading}
            role="heading"
            variant="title"
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color="secondaryText"
            onPress={onAskToClose}
          />
        </View>
        {children}
      </SheetScroller>
    </BottomSheet>
  );
}

/** The library's own background is announced as a slider. */
function Background({style}: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

const useStyles = makeStyles(({colors}) => ({
  background: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {backgroundColor: colors.outline},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -sizes.gap,
    marginBottom: -6,
  },
  title: {flex: 1},
}));
