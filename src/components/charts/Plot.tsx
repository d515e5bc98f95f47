import {DashPathEffect} from '@shopify/react-native-skia';
import {memo, type ReactNode} from 'react';
import {
  CartesianChart,
  Line,
  Scatter,
  StackedBar,
  type ChartBounds,
  type PointsArray,
} from 'victory-native';
import {useChartColors, useColors} from '../../context/ThemeContext';
import {PLOT_INSET} from './scale';
import type {ChartColumn, ChartKind, ChartSeries} from './types';

const BAR_SHARE_OF_COLUMN = 0.66;
const WIDEST_BAR = 36;
const BAR_TOP = {topLeft: 3, topRight: 3};
const BASELINE_ONLY = {top: 0, right: 0, bottom: 1, left: 0};
const PARTIAL_OPACITY = 0.5;

type Props = {
  kind: ChartKind;
  columns: ChartColumn[];
  series: ChartSeries[];
  /** The value at the highest grid line. */
  top: number;
  gridLines: number;
};

/** Memoized, so that sliding a finger along the chart redraws no canvas. */
export const Plot = memo(function PlotCanvas({
  kind,
  columns,
  series,
  top,
  gridLines,
}: Props): ReactNode {
  const colors = useColors();
  const seriesColors = useChartColors();
  const yKeys = series.map((_, index) => `series${index}`);
  // Scaled to run from 0 to 1: the library would round any other range its own way.
  const data = columns.map((_, x): Record<string, number> => ({
    x,
    ...Object.fromEntries(
      series.map(({values}, index) => [yKeys[index], values[x] / top]),
    ),
  }));
  const tickValues = Array.from(
    {length: gridLines},
    (_, line) => line / (gridLines - 1),
  );

  return (
    <CartesianChart
      data={data}
      xKey="x"
      yKeys={yKeys}
      domain={{x: [-0.5, columns.length - 0.5], y: [0, 1]}}
      padding={{top: PLOT_INSET, bottom: PLOT_INSET}}
      yAxis={[{tickValues, lineColor: colors.border, lineWidth: 1}]}
      frame={{lineColor: colors.outline, lineWidth: BASELINE_ONLY}}
      // Inside, a dot at 0 would be cut in half.
      renderOutside={({points}) =>
        kind === 'line' && (
          <LineWithDots
            points={points[yKeys[0]]}
            columns={columns}
            color={seriesColors[0]}
          />
        )
      }>
      {({points, chartBounds}) =>
        kind === 'bars' && (
          <Bars
            points={yKeys.map(key => points[key])}
            bounds={chartBounds}
            columns={columns}
            colors={seriesColors}
          />
        )
      }
    </CartesianChart>
  );
});

type BarsProps = {
  points: PointsArray[];
  bounds: ChartBounds;
  columns: ChartColumn[];
  colors: string[];
};

function Bars({points, bounds, columns, colors}: BarsProps): ReactNode {
  const columnWidth = (bounds.right - bounds.left) / columns.length;
  return (
    <StackedBar
      points={points}
      chartBounds={bounds}
      colors={colors}
      barWidth={Math.min(WIDEST_BAR, columnWidth * BAR_SHARE_OF_COLUMN)}
      barOptions={({isTop, datumIndex}) => ({
        roundedCorners: isTop ? BAR_TOP : undefined,
        opacity: columns[datumIndex].isPartial ? PARTIAL_OPACITY : 1,
      })}
    />
  );
}

type LineProps = {points: PointsArray; columns: ChartColumn[]; color: string};

function LineWithDots({points, columns, color}: LineProps): ReactNode {
  const endsPartial = columns.at(-1)?.isPartial;
  return (
    <>
      <Line
        points={endsPartial ? points.slice(0, -1) : points}
        color={color}
        strokeWidth={2}
        strokeJoin="round"
      />
      {endsPartial && (
        <Line points={points.slice(-2)} color={color} strokeWidth={2}>
          <DashPathEffect intervals={[4, 4]} />
        </Line>
      )}
      <Scatter points={points} color={color} radius={4} />
    </>
  );
}
