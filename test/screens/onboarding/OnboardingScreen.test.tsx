import {screen} from '@testing-library/react-native';
import {fakeServices} from '../../fakes/services';
import {renderApp, restartApp} from '../../support/renderApp';
import {cardOf} from '../../support/rooms';
import {fill, tap} from '../../support/user';

async function getStarted(rolls = '8') {
  await fill('Room name', 'Main bath');
  await fill('Rolls now', rolls);
  await tap('Get started');
}

test('suggests a threshold of 4', async () => {
  await renderApp();

  expect(screen.getByLabelText('Low at')).toHaveDisplayValue('4');
});

test('calls the first household “My home”', async () => {
  await renderApp();

  await getStarted();

  expect(screen.getByText('My home')).toBeOnTheScreen();
});

test('says why it wants notifications', async () => {
  await renderApp();

  expect(screen.getByText(/remind you when a room is low/)).toBeOnTheScreen();
});

test('asks for notifications only on “Get started”', async () => {
  const services = fakeServices();
  const ask = jest.spyOn(services.reminders, 'requestPermission');
  await renderApp({services});
  expect(ask).not.toHaveBeenCalled();

  await getStarted();

  expect(ask).toHaveBeenCalledTimes(1);
});

test('a bad count gets a message and sets nothing up', async () => {
  const {app} = await renderApp();

  await getStarted('lots');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a whole number from 0 to 999.',
  );
  expect(app.getState().households.size).toBe(0);
});

test('the next start goes straight to Home', async () => {
  const {services} = await renderApp();
  await getStarted();

  await restartApp(services);

  expect(cardOf('Main bath')).toBeOnTheScreen();
});
