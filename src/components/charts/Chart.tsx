import {lazy, type ReactNode} from 'react';
import {ErrorBoundary} from '../ErrorBoundary';
import type {ChartProps} from './ChartContent';

// Skia and victory-native are large, so they load with the first chart shown.
const ChartContent = lazy(async () => ({
  default: (await import('./ChartContent')).ChartContent,
}));

export function Chart(props: ChartProps): ReactNode {
  return (
    <ErrorBoundary title="This chart couldn’t be drawn">
      <ChartContent {...props} />
    </ErrorBoundary>
  );
}
