import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {PLOT_HEIGHT} from './scale';

/** How far a finger moves before it counts as a slide, or as a scroll. */
const SLOP = 8;
const WIDEST_HIGHLIGHT = 52;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

type Props = {
  label: string;
  /** What a screen reader says of the chosen column. */
  spoken: string;
  width: number;
  count: number;
  chosen: number;
  onChoose(column: number): void;
  children: ReactNode;
};

/**
 * Chooses a column by a tap, a sideways slide or a screen reader's swipe. A
 * finger that moves up or down is left to scroll the page.
 */
export function ColumnPicker({
  label,
  spoken,
  width,
  count,
  chosen,
  onChoose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const columnWidth = width / count;
  const highlightWidth = Math.min(columnWidth, WIDEST_HIGHLIGHT);
  const left = (chosen + 0.5) * columnWidth - highlightWidth / 2;

  function choose(column: number): void {
    onChoose(Math.min(Math.max(column, 0), count - 1));
  }

  function chooseUnder({x}: {x: number}): void {
    choose(Math.floor(x / columnWidth));
  }

  function step({nativeEvent}: AccessibilityActionEvent): void {
    choose(nativeEvent.actionName === 'increment' ? chosen + 1 : chosen - 1);
  }

  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SLOP,
    onActivate: chooseUnder,
  });
  const slide = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: chooseUnder,
  });
  const gesture = useCompetingGestures(slide, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // Unlike this, `role="slider"` does not let VoiceOver swipe up and down.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={spoken}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={step}
        style={styles.area}>
        <View style={[styles.highlight, {left, width: highlightWidth}]} />
        <View style={[StyleSheet.absoluteFill, styles.picture]}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({colors}) => ({
  area: {height: PLOT_HEIGHT},
  highlight: {
    height: '100%',
    borderRadius: 4,
    backgroundColor: colors.primaryTint,
  },
  picture: {pointerEvents: 'none'},
}));
