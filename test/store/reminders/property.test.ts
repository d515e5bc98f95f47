import {format} from 'date-fns';
import fc from 'fast-check';
import {addRoom} from '../../../src/store/roomActions';
import {changeSettings} from '../../../src/store/settingsActions';
import {countRolls, logRestock, logUse} from '../../../src/store/stockActions';
import {
  backgroundWork,
  closeApp,
  launchHome,
  relaunch,
} from '../../support/runningStore';
import {rollsIn, type TestStore} from '../../support/store';
import {AUCKLAND, BERLIN, HONOLULU, setTimeZone} from '../../support/timeZone';

const MINUTES_A_DAY = 24 * 60;

// Santiago's clocks change at midnight, and Lord Howe's by half an hour.
const zone = fc.constantFrom(
  BERLIN,
  HONOLULU,
  AUCKLAND,
  'America/Santiago',
  'Australia/Lord_Howe',
);
const clockTime = fc
  .nat(47)
  .map(
    half =>
      `${String(Math.floor(half / 2)).padStart(2, '0')}:${half % 2 ? '30' : '00'}`,
  );
const inRoom = {room: fc.nat(2), rolls: fc.integer({min: 1, max: 8})};
const step = fc.oneof(
  {weight: 4, arbitrary: fc.record({does: fc.constant('use'), ...inRoom})},
  {
    weight: 4,
    arbitrary: fc.record({
      does: fc.constant('wait'),
      minutes: fc.nat(2 * MINUTES_A_DAY),
    }),
  },
  fc.record({does: fc.constant('restock'), ...inRoom}),
  fc.record({does: fc.constant('count'), ...inRoom}),
  fc.record({does: fc.constant('restart')}),
  fc.record({does: fc.constant('travel'), zone}),
  fc.record({
    does: fc.constant('set'),
    settings: fc.record({
      quietStart: clockTime,
      quietEnd: clockTime,
      leadDays: fc.nat(10),
    }),
  }),
);
const story = fc.record({
  zone,
  // Each a few days before the clocks change somewhere.
  start: fc.constantFrom(
    '2027-03-25',
    '2027-04-01',
    '2027-09-02',
    '2027-10-28',
  ),
  hasStorage: fc.boolean(),
  steps: fc.array(step, {minLength: 30, maxLength: 60}),
});

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function take(next: Step, app: TestStore, rooms: string[]) {
  switch (next.does) {
    case 'use': {
      const rolls = Math.min(next.rolls, rollsIn(app, rooms[next.room]));
      if (rolls > 0) {
        logUse(app, rooms[next.room], rolls);
      }
      break;
    }
    case 'restock':
      logRestock(app, rooms[next.room], next.rolls);
      break;
    case 'count':
      countRolls(app, {roomId: rooms[next.room], found: next.rolls, left: 8});
      break;
    case 'wait':
      app.services.clock.advance({minutes: next.minutes});
      break;
    case 'set':
      changeSettings(app, next.settings);
      break;
    case 'travel':
      setTimeZone(next.zone);
      app.services.system.returnToApp();
      break;
    case 'restart':
      return relaunch(app);
  }
  await backgroundWork();
  return app;
}

/** Checks a phone after every step of many random stories. */
function afterEveryStep(check: (app: TestStore) => void) {
  const property = fc.asyncProperty(story, async ({start, steps, ...setUp}) => {
    setTimeZone(setUp.zone);
    let app = await launchHome(`${start}T12:00`);
    jest.spyOn(app.services.reminders, 'schedule');
    const rooms = [false, false, setUp.hasStorage].map((isStorage, index) =>
      addRoom(app, {name: `Room ${index}`, rolls: 8, threshold: 3, isStorage}),
    );
    for (const next of steps) {
      app = await take(next, app, rooms);
      await check(app);
    }
    closeApp(app);
  });
  return fc.assert(property, {seed: 2027, numRuns: 100});
}

function minuteOf(time: string) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

test('no reminder falls inside quiet hours', () =>
  afterEveryStep(app => {
    const {quietStart, quietEnd} = app.getState().settings;
    const sinceStart = (time: string) =>
      (minuteOf(time) - minuteOf(quietStart) + MINUTES_A_DAY) % MINUTES_A_DAY;

    const quiet = app.services.reminders.pending.filter(
      ({at}) => sinceStart(format(at, 'HH:mm')) < sinceStart(quietEnd),
    );

    expect(quiet).toEqual([]);
  }));

test('no reminder is scheduled in the past', () =>
  afterEveryStep(async app => {
    const {results} = jest.mocked(app.services.reminders.schedule).mock;

    const outcomes = await Promise.allSettled(results.map(({value}) => value));

    expect(outcomes.filter(({status}) => status === 'rejected')).toEqual([]);
  }));

test('no room is reminded twice in a day', () =>
  afterEveryStep(app => {
    const {shown, pending} = app.services.reminders;
    const slotOf = ({roomId, at}: (typeof shown)[number]) =>
      `${roomId} ${format(at, 'yyyy-MM-dd')}`;

    // Two that showed in another zone can share a day in this one.
    const slots = [...new Set(shown.map(slotOf)), ...pending.map(slotOf)];

    expect(slots).toEqual([...new Set(slots)]);
  }));
