import {StackActions, useNavigation} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BackHandler, Text} from 'react-native';
import {z} from 'zod';
import {Button} from '../../src/components/Button';
import {Form} from '../../src/components/form/Form';
import {TextField} from '../../src/components/form/TextField';
import {Sheet} from '../../src/components/Sheet';
import {renderScreen} from '../support/renderScreen';
import {fill, goBack, settle, tap} from '../support/user';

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

test('"Close" gives the screen back', async () => {
  await tap('Close');

  expect(screen.getByText('Shopping list')).toBeOnTheScreen();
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

test('still holds what was typed on the way back from that screen', async () => {
  await fill('Packs', '2');

  await tap('Scan');
  await goBack();

  expect(screen.getByLabelText('Packs')).toHaveDisplayValue('2');
});
