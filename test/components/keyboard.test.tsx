import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  View,
} from 'react-native';
import {GUEST_BATH, MAIN_BATH, openRoom, renderHome} from '../support/rooms';
import {settle, tap} from '../support/user';

async function openRoomDetail() {
  await renderHome([MAIN_BATH, GUEST_BATH]);
  await openRoom('Main bath');
}

describe('on Android, whose window does not shrink', () => {
  const WINDOW = {y: 0, height: 800};
  const layers = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView);

  function layerWith(label: string) {
    const layer = layers().find(each => within(each).queryByLabelText(label));
    return layer.findByType(View).children[0];
  }

  async function openKeyboard(height: number) {
    for (const layer of layers()) {
      await settle(() =>
        fireEvent(layer.findByType(View), 'layout', {
          persist() {},
          nativeEvent: {layout: WINDOW},
        }),
      );
    }
    await settle(() =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: {height, screenY: WINDOW.height - height},
      }),
    );
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    return openRoomDetail();
  });

  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('a screen ends where the keyboard starts', async () => {
    await openKeyboard(300);

    expect(layerWith('Rolls restocked')).toHaveStyle({paddingBottom: 300});
  });

  test('a toast stays above the keyboard', async () => {
    await tap('+1 restock');

    await openKeyboard(300);

    expect(layerWith('Undo')).toHaveStyle({paddingBottom: 300});
  });
});

describe('on iOS, a screen makes room for the keyboard', () => {
  function makesRoom() {
    return screen
      .UNSAFE_queryAllByProps({automaticallyAdjustKeyboardInsets: true})
      .some(page =>
        within(page).queryByText('History', {includeHiddenElements: true}),
      );
  }

  beforeEach(openRoomDetail);

  test('while it is in front', () => {
    expect(makesRoom()).toBe(true);
  });

  test('but not behind a sheet', async () => {
    await tap('Move rolls');

    expect(makesRoom()).toBe(false);
  });

  test('but not behind another screen', async () => {
    await tap('Edit room');

    expect(makesRoom()).toBe(false);
  });
});
