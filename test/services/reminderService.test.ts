import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createReminderService} from '../../src/services/reminderService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const phone = jest.mocked(notifee);
const target = {householdId: 'home', roomId: 'bath'};
const reminder = {
  ...target,
  id: 'bath-low',
  at: 1_800_000_000_000,
  title: 'Main bath is low',
  body: '2 rolls left',
};

async function schedule(changes = {}) {
  await createReminderService().schedule({...reminder, ...changes});
  const [notification, trigger] = phone.createTriggerNotification.mock.lastCall;
  return {notification, trigger};
}

describe('a reminder', () => {
  test('is an inexact alarm at its time', async () => {
    const {trigger} = await schedule();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: 1_800_000_000_000,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  test('is passive on iOS', async () => {
    const {notification} = await schedule();

    expect(notification.ios).toEqual({interruptionLevel: 'passive'});
  });

  test('goes to a channel of low importance on Android', async () => {
    const {notification} = await schedule();

    expect(phone.createChannel.mock.lastCall[0]).toMatchObject({
      id: notification.android.channelId,
      importance: AndroidImportance.LOW,
    });
  });

  test.each([
    ['android', '&lt;B> &amp; B is low'],
    ['ios', '<B> & B is low'],
  ])('shows a name as it was typed on %s', async (platform, title) => {
    const os = jest.replaceProperty(Platform, 'OS', platform);
    const {notification} = await schedule({title: '<B> & B is low'});
    os.restore();

    expect(notification.title).toBe(title);
  });
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'notAsked'],
    ['DENIED', 'refused'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('%s reads as %s', async (status, permission) => {
    phone.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await createReminderService().readPermission()).toBe(permission);
  });

  test('a channel that was switched off reads as refused', async () => {
    phone.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createReminderService().readPermission()).toBe('refused');
  });
});

describe('taps', () => {
  function openedBy(service) {
    const opened = [];
    service.onOpen(room => opened.push(room));
    return opened;
  }

  function send(
    notification,
    {type = EventType.PRESS, via = 'onBackgroundEvent'} = {},
  ) {
    const [handle] = phone[via].mock.lastCall;
    return handle({type, detail: {notification}});
  }

  async function startedBy(notification) {
    const initial = Promise.resolve({notification});
    phone.getInitialNotification.mockReturnValueOnce(initial);
    const service = createReminderService();
    await initial;
    return service;
  }

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'a tap from %s opens its room',
    async via => {
      const {notification} = await schedule();
      const opened = openedBy(createReminderService());

      await send(notification, {via});

      expect(opened).toEqual([target]);
    },
  );

  test('the tap that started the app waits for a listener', async () => {
    const {notification} = await schedule();

    expect(openedBy(await startedBy(notification))).toEqual([target]);
  });

  test('a waiting tap goes to the first listener only', async () => {
    const {notification} = await schedule();
    const service = await startedBy(notification);
    openedBy(service);

    expect(openedBy(service)).toEqual([]);
  });

  test('a tap that is reported twice opens its room once', async () => {
    const {notification} = await schedule();
    const opened = openedBy(await startedBy(notification));

    await send(notification);

    expect(opened).toEqual([target]);
  });

  test('a later reminder with the same id opens its room again', async () => {
    const first = await schedule();
    const second = await schedule({at: 1_800_086_400_000});
    const opened = openedBy(createReminderService());

    await send(first.notification);
    await send(second.notification);

    expect(opened).toEqual([target, target]);
  });

  test('swiping a reminder away opens nothing', async () => {
    const {notification} = await schedule();
    const opened = openedBy(createReminderService());

    await send(notification, {type: EventType.DISMISSED});

    expect(opened).toEqual([]);
  });

  test('a listener that stopped hears nothing', async () => {
    const {notification} = await schedule();
    const listener = jest.fn();
    const stop = createReminderService().onOpen(listener);

    stop();
    await send(notification);

    expect(listener).not.toHaveBeenCalled();
  });
});
