import {screen} from '@testing-library/react-native';
import {showToast, toastFailure} from '../../src/components/toast';
import {RuleError} from '../../src/domain/ruleError';
import {renderScreen} from '../support/renderScreen';
import {announcements} from '../support/screenReader';
import {settle, tap, wait} from '../support/user';

const undoButton = () => screen.queryByRole('button', {name: 'Undo'});
const offerUndo = (onUndo = jest.fn()) =>
  settle(() => showToast('Used one roll', {onUndo}));

beforeEach(() => renderScreen(null));

test('Undo stays for five seconds', async () => {
  await offerUndo();

  await wait(4999);
  expect(undoButton()).toBeOnTheScreen();

  await wait(1);
  expect(undoButton()).toBeNull();
});

test('a second toast gets its own five seconds', async () => {
  await offerUndo();
  await wait(3000);

  await offerUndo();
  await wait(4999);

  expect(undoButton()).toBeOnTheScreen();
});

test('Undo takes back only the latest action', async () => {
  const [undoFirst, undoSecond] = [jest.fn(), jest.fn()];
  await offerUndo(undoFirst);
  await offerUndo(undoSecond);

  await tap('Undo');

  expect(undoFirst).not.toHaveBeenCalled();
  expect(undoSecond).toHaveBeenCalledTimes(1);
});

test('Undo cannot be tapped twice', async () => {
  await offerUndo();

  await tap('Undo');

  expect(undoButton()).toBeNull();
});

test('Undo keeps a touch that moves a little', async () => {
  await offerUndo();

  const givesUpTouch = undoButton().props.onResponderTerminationRequest();

  expect(givesUpTouch).toBe(false);
});

test('a toast is read out to a screen reader', async () => {
  await offerUndo();

  expect(announcements()).toContain('Used one roll');
});

test('a refused action shows the reason', async () => {
  await settle(() =>
    toastFailure(() => Promise.reject(new RuleError('Already empty'))),
  );

  expect(screen.getByText('Already empty')).toBeOnTheScreen();
});

test('an unexpected error is put in plain words', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await settle(() => toastFailure(() => Promise.reject(new Error('EACCES'))));

  expect(
    screen.getByText('That didn’t work. Please try again.'),
  ).toBeOnTheScreen();
});
