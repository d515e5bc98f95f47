import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {makeStyles} from '@rneui/themed';
import {useCallback, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../context/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {usePagePadding} from './usePagePadding';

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
  const padding = usePagePadding();

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="collapse"
        onPress={onAskToClose}
      />
    ),
    [onAskToClose],
  );

  return (
    <BottomSheet
      // Otherwise VoiceOver reads the whole sheet as one control.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + sizes.gap}
      enablePanDownToClose={canSwipeAway}
      onClose={onSwipedAway}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[padding, styles.content]}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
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
        </View>
      </BottomSheetScrollView>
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
  content: {paddingTop: 0, gap: sizes.padding},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -sizes.gap,
    marginBottom: -6,
  },
  title: {flex: 1},
}));
