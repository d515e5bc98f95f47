import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../context/theme';

type Margins = {left: number; right: number; bottom: number};

/** How far from a screen's edges its content stays. */
export function usePageMargins(): Margins {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    left: sizes.padding + insets.left,
    right: sizes.padding + insets.right,
    bottom: sizes.padding + (isAboveTabBar ? 0 : insets.bottom),
  };
}

/** The `contentContainerStyle` of a list that fills a screen. */
export function usePagePadding({
  hasAddButton,
}: {hasAddButton?: boolean} = {}): ViewStyle {
  const {left, right, bottom} = usePageMargins();
  return {
    paddingTop: sizes.padding,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom + (hasAddButton ? sizes.addButton + sizes.gap : 0),
    gap: sizes.gap,
  };
}
