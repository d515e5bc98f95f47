import {screen} from '@testing-library/react-native';
import {addUsedRoom, daily} from '../../support/history';
import {renderTab} from '../../support/renderTab';
import {openTab} from '../../support/user';

const mockOnLoad = jest.fn();

jest.mock('victory-native', () => {
  mockOnLoad();
  return jest.requireActual('victory-native');
});

test('the chart library loads with the first chart, and not with Home', async () => {
  await renderTab('Home', app => addUsedRoom(app, daily(1, 7)));
  expect(mockOnLoad).not.toHaveBeenCalled();

  await openTab('Insights');
  await screen.findByRole('adjustable', {name: 'Rolls per week'});

  expect(mockOnLoad).toHaveBeenCalledTimes(1);
});
