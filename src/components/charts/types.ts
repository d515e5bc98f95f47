/** Bars stack their series. A line draws only the first. */
export type ChartKind = 'bars' | 'line';

export interface ChartColumn {
  /** Under the column, where there is space: "Jan 3". */
  label: string;
  /** Above the chart while the column is chosen: "Jan 3 – Jan 9". */
  title: string;
  /** Drawn lighter, so that a week that is not over does not look like a dip. */
  isPartial?: boolean;
}

export interface ChartSeries {
  name: string;
  /** One for each column. */
  values: number[];
}
