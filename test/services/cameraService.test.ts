function loadOnPhone({hasCamera = true, allows = true} = {}) {
  const askPermission = jest.fn(async () => allows);
  const loadLibrary = jest.fn(() => ({
    getDefaultCameraDevice: async () =>
      hasCamera ? {hasTorch: true} : undefined,
    VisionCamera: {
      cameraPermissionStatus: 'not-determined',
      requestCameraPermission: askPermission,
    },
  }));
  jest.resetModules();
  jest.doMock('react-native-vision-camera', loadLibrary);
  const {cameraService} = require('../../src/services/cameraService');
  return {camera: cameraService, askPermission, loadLibrary};
}

test('the camera library is not loaded with the app', () => {
  expect(loadOnPhone().loadLibrary).not.toHaveBeenCalled();
});

test.each([
  [true, 'granted'],
  [false, 'refused'],
])('an answer of %s to the prompt is %s', async (allows, access) => {
  expect(await loadOnPhone({allows}).camera.requestAccess()).toBe(access);
});

test('a phone with no back camera is not asked for permission', async () => {
  const {camera, askPermission} = loadOnPhone({hasCamera: false});

  expect(await camera.requestAccess()).toBe('noCamera');
  expect(askPermission).not.toHaveBeenCalled();
});

test('a phone with no back camera has no torch', async () => {
  expect(await loadOnPhone({hasCamera: false}).camera.hasTorch()).toBe(false);
});
