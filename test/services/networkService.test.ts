import NetInfo from '@react-native-community/netinfo';
import {createNetworkService} from '../../src/services/networkService';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function reportsFor(connections) {
  const reports = [];
  createNetworkService().watch(isOnline => reports.push(isOnline));
  const [emit] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  connections.forEach(isConnected => emit({isConnected}));
  return reports;
}

test("turns off NetInfo's calls to Google", () => {
  createNetworkService();

  const [settings] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test('a connection that is not known yet counts as online', () => {
  expect(reportsFor([null])).toEqual([true]);
});

test('reports the first state, and then only changes', () => {
  expect(reportsFor([false, false, true, true, false])).toEqual([
    false,
    true,
    false,
  ]);
});
