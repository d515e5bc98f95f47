import {EVENTS_PER_PAGE} from '../../src/domain/roomLog';
import {addHousehold, forgetHousehold} from '../../src/store/householdActions';
import {loadStoredData} from '../../src/store/load';
import {addRoom} from '../../src/store/roomActions';
import {logPrefix, recordPrefix} from '../../src/store/saving/keys';
import {unseenDamageCount} from '../../src/store/selectors';
import {acknowledgeDamage} from '../../src/store/settingsActions';
import {logRestock, logUse} from '../../src/store/stockActions';
import {FakeStorage} from '../fakes/storage';
import {backgroundWork} from '../support/runningStore';
import {
  eventsIn,
  homeIn,
  openHome,
  openStore,
  restart,
  rollsIn,
} from '../support/store';

let app;
let storage;
let bath;

beforeEach(async () => {
  app = await openHome();
  storage = app.services.storage;
  bath = addRoom(app, {name: 'Bath', rolls: 900, threshold: 4});
  await app.writes.settled();
});

afterEach(() => app.writes.stopRetrying());

const pageKey = page => `${logPrefix(homeIn(app).id)}${bath}/${page}`;

async function tap(times) {
  for (let done = 0; done < times; done++) {
    logUse(app, bath);
  }
  await app.writes.settled();
}

test('a household is the same after a restart', async () => {
  await tap(EVENTS_PER_PAGE * 2);
  const undo = logUse(app, bath);
  undo();

  expect(homeIn(await restart(app))).toEqual(homeIn(app));
});

test('a tap writes only the newest page of its room', async () => {
  await tap(EVENTS_PER_PAGE * 3 + 1);

  expect(Object.keys(storage.writes.at(-1))).toEqual([pageKey(3)]);
});

test('undoing the only event of a page survives a restart', async () => {
  await tap(EVENTS_PER_PAGE - 1);
  const undo = logUse(app, bath);

  undo();

  expect(eventsIn(await restart(app), bath)).toHaveLength(EVENTS_PER_PAGE);
});

test('forgetting a household leaves none of its values', async () => {
  const {id} = homeIn(app);

  await forgetHousehold(app, id);

  expect(Object.keys(storage.entries).filter(key => key.includes(id))).toEqual(
    [],
  );
});

test('forgetting a household leaves the others whole', async () => {
  await forgetHousehold(app, addHousehold(app, 'Cabin'));

  expect(rollsIn(await restart(app), bath)).toBe(900);
});

describe('a failed write', () => {
  beforeEach(async () => {
    storage.failsWrites = true;
    logUse(app, bath);
    logUse(app, bath);
    await backgroundWork();
  });

  async function recover() {
    storage.failsWrites = false;
    app.writes.retryNow();
    await app.writes.settled();
  }

  test('is reported', () => {
    expect(app.getState().isSaveFailing).toBe(true);
  });

  test('loses nothing once a retry works', async () => {
    await recover();

    expect(rollsIn(await restart(app), bath)).toBe(898);
  });

  test('is no longer reported once a retry works', async () => {
    await recover();

    expect(app.getState().isSaveFailing).toBe(false);
  });
});

describe('a failed read', () => {
  test('is a failure, not an empty phone', async () => {
    storage.failsReads = true;

    expect((await openStore({storage})).getState().status).toBe('failed');
  });

  test('can be retried', async () => {
    storage.failsReads = true;
    const reopened = await openStore({storage});

    storage.failsReads = false;
    await loadStoredData(reopened);

    expect(rollsIn(reopened, bath)).toBe(900);
  });
});

describe('data from a newer version', () => {
  const newer = {format: '2', 'household/a/unknown': '?'};

  test('is reported', async () => {
    const reopened = await openStore({storage: new FakeStorage(newer)});

    expect(reopened.getState().status).toBe('tooNew');
  });

  test('is left alone', async () => {
    const reopened = await openStore({storage: new FakeStorage(newer)});
    await reopened.writes.settled();

    expect(reopened.services.storage.entries).toEqual(newer);
  });
});

describe('an unreadable value', () => {
  test.each(['[{"id":"cut sho', '{}', '[{"delta":"one"}]', '', '"\uD83E'])(
    '%j is reported',
    async text => {
      storage.entries[pageKey(0)] = text;

      expect(unseenDamageCount((await restart(app)).getState())).toBe(1);
    },
  );

  test('does not stop the rest of the household from opening', async () => {
    const guest = addRoom(app, {name: 'Guest', rolls: 3, threshold: 1});
    await app.writes.settled();
    storage.entries[recordPrefix(homeIn(app).id) + bath] = 'garbage';

    expect(rollsIn(await restart(app), guest)).toBe(3);
  });

  test('is still there after its key has been written again', async () => {
    storage.entries[pageKey(0)] = 'garbage';
    const reopened = await restart(app);

    logRestock(reopened, bath, 2);
    await reopened.writes.settled();

    expect(Object.values(reopened.services.storage.entries)).toContain(
      'garbage',
    );
  });

  test('in the middle of a log costs only its own events', async () => {
    await tap(EVENTS_PER_PAGE * 2 + 4);
    storage.entries[pageKey(1)] = 'garbage';
    const reopened = await restart(app);

    logUse(reopened, bath);

    expect(eventsIn(await restart(reopened), bath)).toHaveLength(
      EVENTS_PER_PAGE + 6,
    );
  });

  test('is not reported again once acknowledged', async () => {
    storage.entries[pageKey(0)] = 'garbage';
    const reopened = await restart(app);

    acknowledgeDamage(reopened);

    expect(unseenDamageCount((await restart(reopened)).getState())).toBe(0);
  });

  test('in the settings leaves the households alone', async () => {
    storage.entries.settings = 'garbage';

    expect(rollsIn(await restart(app), bath)).toBe(900);
  });
});
