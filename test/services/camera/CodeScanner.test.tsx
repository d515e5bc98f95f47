import {act, render} from '@testing-library/react-native';
import {
  Camera,
  useCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';
import {CodeScanner} from '../../../src/services/camera/CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: object => 'value' in object,
}));

const cameraProps = () => jest.mocked(Camera).mock.lastCall[0];

function showScanner(device) {
  const onCode = jest.fn();
  jest.mocked(useCameraDevice).mockReturnValue(device);
  render(
    <CodeScanner
      looksFor="barcode"
      isActive
      torchOn
      onCode={onCode}
      onError={jest.fn()}
    />,
  );
  return onCode;
}

test('shows no camera until one is found', () => {
  showScanner(undefined);

  expect(Camera).not.toHaveBeenCalled();
});

test('leaves the torch alone until the camera runs', () => {
  showScanner({hasTorch: true});

  expect(cameraProps().torchMode).toBeUndefined();
});

test('lights the torch once the camera runs', () => {
  showScanner({hasTorch: true});

  act(() => cameraProps().onStarted());

  expect(cameraProps().torchMode).toBe('on');
});

test('never sets the torch of a camera that has none', () => {
  showScanner({hasTorch: false});

  act(() => cameraProps().onStarted());

  expect(cameraProps().torchMode).toBeUndefined();
});

test('reports only the frames that show a readable code', () => {
  const onCode = showScanner({hasTorch: false});
  const [{onObjectsScanned}] = jest.mocked(useObjectOutput).mock.lastCall;

  onObjectsScanned([]);
  onObjectsScanned([{value: undefined}]);
  onObjectsScanned([{value: '0012345678905'}]);

  expect(onCode.mock.calls).toEqual([['0012345678905']]);
});
