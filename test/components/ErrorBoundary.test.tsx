import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from '../../src/components/ErrorBoundary';
import {renderScreen} from '../support/renderScreen';
import {tap} from '../support/user';

const Chart = jest.fn();

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Chart.mockImplementation(() => {
    throw new Error('Cannot draw');
  });
  await renderScreen(
    <>
      <Text>Insights</Text>
      <ErrorBoundary>
        <Chart />
      </ErrorBoundary>
    </>,
  );
});

test('a part that fails leaves the rest of the screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText('Insights')).toBeOnTheScreen();
});

test('Retry draws the part again', async () => {
  Chart.mockReturnValue(<Text>Rolls per week</Text>);

  await tap('Retry');

  expect(screen.getByText('Rolls per week')).toBeOnTheScreen();
});
