import {BottomSheetBackdrop} from '@gorhom/bottom-sheet';
import {StackActions, useNavigation} from '@react-navigation/native';
import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  ScrollView,
  Text,
  TextInput,
} from 'react-native';
import {z} from 'zod';
import {Button} from '../../../src/components/Button';
import {Form} from '../../../src/components/form/Form';
import {TextField} from '../../../src/components/form/TextField';
import {Sheet} from '../../../src/components/sheet/Sheet';
import {renderScreen} from '../../support/renderScreen';
import {fill, goBack, settle, tap} from '../../support/user';

function ScreenWithSheet() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Text>Shopping list</Text>
      {isOpen && (
        <Sheet title="Check off" onClose={() => setIsOpen(false)}>
          <Form
            schema={z.object({packs: z.string()})}
            initialValues={{packs: ''}}
            onSubmit={jest.fn()}>
            <TextField name="packs" label="Packs" />
          </Form>
          <Button
            title="Scan"
            onPress={() => navigation.dispatch(StackActions.push('First'))}
          />
        </Sheet>
      )}
    </>
  );
}

const listenForBack = jest.spyOn(BackHandler, 'addEventListener');

function pressAndroidBack() {
  const [, newestListener] = listenForBack.mock.lastCall;
  return settle(newestListener);
}

beforeEach(() => renderScreen(<ScreenWithSheet />));

test('hides the screen behind it from screen readers', () => {
  expect(screen.queryByText('Shopping list')).toBeNull();
});

test('moves a screen reader to its title once it is open', () => {
  fireEvent(screen.getByText('Check off'), 'change', 0);

  const [target, event] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent)
    .mock.lastCall;
  expect([event, target.props.children]).toEqual(['focus', 'Check off']);
});

test('scrolls to the field in use when the keyboard shortens it', () => {
  const field = {top: 400, height: 44};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content, report) =>
      report(0, field.top, 100, field.height),
  });

  fireEvent(screen.getByText('Check off'), 'layout', {
    nativeEvent: {layout: {height: 300}},
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 184,
    animated: false,
  });
});

test('"Close" gives the screen back', async () => {
  await tap('Close');

  expect(screen.getByText('Shopping list')).toBeOnTheScreen();
});

test('ignores a tap beside it while it slides in', async () => {
  await settle(() =>
    fireEvent.press(screen.UNSAFE_getByType(BottomSheetBackdrop.type)),
  );

  expect(screen.getByText('Check off')).toBeOnTheScreen();
});

test('closes on Android’s back button', async () => {
  await pressAndroidBack();

  expect(screen.getByText('Shopping list')).toBeOnTheScreen();
});

test('asks before it closes on typed text', async () => {
  await fill('Packs', '2');

  await tap('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('makes way for a screen that it opens', async () => {
  await tap('Scan');

  expect(screen.queryByText('Check off')).toBeNull();
});

test('takes the keyboard with it when it makes way', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await tap('Scan');

  expect(dismiss).toHaveBeenCalled();
});

test('still holds what was typed on the way back from that screen', async () => {
  await fill('Packs', '2');

  await tap('Scan');
  await goBack();

  expect(screen.getByLabelText('Packs')).toHaveDisplayValue('2');
});
