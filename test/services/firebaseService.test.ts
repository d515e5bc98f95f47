import {connectFromPhone} from '../../src/services/firebase/phone';
import {createCloudLoader} from '../../src/services/firebaseService';

jest.mock('../../src/services/firebase/phone', () => ({
  connectFromPhone: jest.fn(() => ({setOnline: jest.fn()})),
}));

test('there is no cloud without Firebase settings', () => {
  expect(createCloudLoader(null)).toBeNull();
});

describe('when Android mounts the app a second time', () => {
  async function loadTwice() {
    const loadCloud = createCloudLoader({projectId: 'spareroll'});
    await loadCloud();
    return loadCloud();
  }

  test('the SDK is not started again', async () => {
    await loadTwice();

    expect(connectFromPhone).toHaveBeenCalledTimes(1);
  });

  test('Firestore is switched back on', async () => {
    const cloud = await loadTwice();

    expect(cloud.setOnline).toHaveBeenCalledWith(true);
  });
});
