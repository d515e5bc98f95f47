import {screen} from '@testing-library/react-native';
import {AppText} from '../../../src/components/AppText';
import {Scanner} from '../../../src/components/scanner/Scanner';
import type {FakeCamera} from '../../fakes/camera';
import {fakeServices} from '../../fakes/services';
import {renderScreen} from '../../support/renderScreen';
import {settle, tap} from '../../support/user';

async function openScanner(cameraTraits: Partial<FakeCamera> = {}) {
  const services = fakeServices();
  Object.assign(services.camera, cameraTraits);
  const onCode = jest.fn(text => text !== 'foreign');
  await renderScreen(
    <Scanner
      looksFor="qr"
      hint="Aim here"
      onCode={onCode}
      fallback={<AppText>Type it</AppText>}
    />,
    services,
  );

  async function showFrames(...codes: string[]) {
    for (const code of codes) {
      await settle(() => services.camera.scan(code));
    }
  }
  return {...services, onCode, showFrames};
}

test('only the first of the codes in view is reported', async () => {
  const {onCode, showFrames} = await openScanner();
  await showFrames('one', 'one', 'two');
  expect(onCode.mock.calls).toEqual([['one']]);
});

test('after a code is turned down, the scanner looks for another', async () => {
  const {onCode, showFrames} = await openScanner();
  await showFrames('foreign', 'foreign', 'two');
  expect(onCode.mock.calls).toEqual([['foreign'], ['two']]);
});

test('the torch can be turned on', async () => {
  const {camera} = await openScanner();
  await tap('Turn torch on');
  expect(camera.scanner.torchOn).toBe(true);
});

test('a camera with no torch has no button for it', async () => {
  await openScanner({isTorchFitted: false});
  expect(screen.queryByRole('button', {name: 'Turn torch on'})).toBeNull();
});

test('a refused camera links to the phone’s settings', async () => {
  const {system} = await openScanner({access: 'refused'});
  await tap('Open phone settings');
  expect(system.timesSettingsOpened).toBe(1);
});

test('the camera starts once it has been allowed in the phone’s settings', async () => {
  const {camera, system} = await openScanner({access: 'refused'});
  await tap('Open phone settings');
  camera.access = 'granted';
  await settle(() => system.returnToApp());
  expect(screen.getByText('Aim here')).toBeOnTheScreen();
});

describe('a camera that stops', () => {
  test('gives way to the fallback', async () => {
    const {camera} = await openScanner();
    await settle(() => camera.fail());
    expect(screen.getByText('Type it')).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    const {camera} = await openScanner();
    await settle(() => camera.fail());
    await tap('Retry');
    expect(screen.getByText('Aim here')).toBeOnTheScreen();
  });
});
