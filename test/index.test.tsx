import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {fill, settle, tap} from './support/user';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('../src/services/firebaseSettings', () => ({
  firebaseSettings: {projectId: 'spareroll'},
}));

const mockLoaded: string[] = [];
jest.mock('@shopify/react-native-skia', () => mockLoaded.push('Skia'));
jest.mock('victory-native', () => mockLoaded.push('victory-native'));
jest.mock('react-native-vision-camera', () => mockLoaded.push('the camera'));
jest.mock('firebase/app', () => mockLoaded.push('Firebase'));

async function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  await settle();
}

test('a phone gets to Home without loading Firebase, the camera or the charts', async () => {
  await launch();

  await fill('Room name', 'Main bath');
  await fill('Rolls now', '8');
  await tap('Get started');
  await screen.findByRole('button', {name: 'Use one roll in Main bath'});

  expect(mockLoaded).toEqual([]);
});
