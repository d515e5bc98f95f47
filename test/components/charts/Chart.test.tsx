import {fireEvent, screen} from '@testing-library/react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {Chart} from '../../../src/components/charts/Chart';
import {renderScreen} from '../../support/renderScreen';
import {settle} from '../../support/user';

async function showChart(valueText = rolls => `${rolls} rolls`) {
  await renderScreen(
    <Chart
      kind="bars"
      label="Rolls per month"
      columns={['January', 'February', 'March'].map(title => ({
        label: title,
        title,
      }))}
      series={[
        {name: 'Main bath', values: [10, 20, 30]},
        {name: 'Guest', values: [1, 2, 3]},
      ]}
      valueText={valueText}
      shortValueText={String}
    />,
  );
}

const chart = () => screen.findByRole('adjustable', {name: 'Rolls per month'});

async function swipe(actionName) {
  fireEvent(await chart(), 'accessibilityAction', {nativeEvent: {actionName}});
}

test('a screen reader hears the last column’s total and its parts', async () => {
  await showChart();

  expect(await chart()).toHaveAccessibilityValue({
    text: 'March: 33 rolls. Main bath: 30. Guest: 3',
  });
});

test('a screen reader can step back to the column before', async () => {
  await showChart();

  await swipe('decrement');

  expect(await chart()).toHaveAccessibilityValue({text: /^February: 22 rolls/});
});

test('stepping stops at the last column', async () => {
  await showChart();

  await swipe('increment');

  expect(await chart()).toHaveAccessibilityValue({text: /^March/});
});

test('a tap shows the value of the column under the finger', async () => {
  await showChart();
  fireEvent(await chart(), 'layout', {nativeEvent: {layout: {width: 300}}});
  const [detector] = screen.UNSAFE_getAllByType(GestureDetector);
  const [, tap] = detector.props.gesture.gestures;

  await settle(() => fireGestureHandler(tap, [{x: 99}]));

  expect(await chart()).toHaveAccessibilityValue({text: /^January: 11 rolls/});
});

test('a chart that fails says so, and leaves the screen standing', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await showChart(() => {
    throw new Error('Broken');
  });

  expect(
    await screen.findByText('This chart couldn’t be drawn'),
  ).toBeOnTheScreen();
});
