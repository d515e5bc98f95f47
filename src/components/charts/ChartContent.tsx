import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../context/theme';
import {useChartColors} from '../../context/ThemeContext';
import {sum} from '../../utils/lists';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {ChartLegend} from './ChartLegend';
import {ColumnLabels} from './ColumnLabels';
import {ColumnPicker} from './ColumnPicker';
import {Plot} from './Plot';
import {ticksUpTo} from './scale';
import {TickLabels} from './TickLabels';
import type {ChartColumn, ChartKind, ChartSeries} from './types';

export type ChartProps = {
  kind: ChartKind;
  /** Names the chart for screen readers. */
  label: string;
  /** At least one. */
  columns: ChartColumn[];
  /** At most twelve, as that is how many colours there are. */
  series: ChartSeries[];
  /** The column that is read out until another is touched. The last by default. */
  initialColumn?: number;
  /** "3 rolls" */
  valueText(value: number): string;
  /** "3", for the axis and the legend. */
  shortValueText(value: number): string;
};

/** Only the shapes are Skia. The words are text, so they scale and cover every script. */
export function ChartContent({
  kind,
  label,
  columns,
  series,
  initialColumn = Infinity,
  valueText,
  shortValueText,
}: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number>();
  const colors = useChartColors();

  const chosen = Math.min(touched ?? initialColumn, columns.length - 1);
  const totals = columns.map((_, index) =>
    sum(series.map(({values}) => values[index])),
  );
  const ticks = ticksUpTo(Math.max(...totals));
  const {title} = columns[chosen];
  const total = valueText(totals[chosen]);
  const parts =
    series.length > 1
      ? series.map(({name, values}, index) => ({
          name,
          color: colors[index],
          value: shortValueText(values[chosen]),
        }))
      : [];
  const spoken = [
    `${title}: ${total}`,
    ...parts.map(({name, value}) => `${name}: ${value}`),
  ].join('. ');

  return (
    <View style={styles.chart}>
      <Row aria-hidden spread style={styles.readout}>
        <AppText color="secondaryText" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label">{total}</AppText>
      </Row>
      <View style={styles.axes}>
        <View
          style={styles.columns}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          <ColumnPicker
            label={label}
            spoken={spoken}
            width={width}
            count={columns.length}
            chosen={chosen}
            onChoose={setTouched}>
            <Plot
              kind={kind}
              columns={columns}
              series={series}
              top={Math.max(...ticks)}
              gridLines={ticks.length}
            />
          </ColumnPicker>
          <ColumnLabels
            labels={columns.map(column => column.label)}
            width={width}
          />
        </View>
        <TickLabels labels={ticks.map(tick => shortValueText(tick))} />
      </View>
      {parts.length > 0 && <ChartLegend parts={parts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: sizes.gap},
  readout: {rowGap: 0, marginBottom: 4},
  title: {flexShrink: 1},
  axes: {flexDirection: 'row', gap: 6},
  columns: {flex: 1, gap: 6},
});
