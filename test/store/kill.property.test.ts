import fc from 'fast-check';
import {contentsOf} from '../../src/domain/contents';
import {activeRooms} from '../../src/domain/rooms';
import {RuleError} from '../../src/domain/ruleError';
import {
  addHousehold,
  forgetHousehold,
  importHousehold,
} from '../../src/store/householdActions';
import {activeItems} from '../../src/store/listSelectors';
import {addPurchase} from '../../src/store/purchaseActions';
import {addRoom, deleteRoom, editRoom} from '../../src/store/roomActions';
import {countRolls, logUse, moveRolls} from '../../src/store/stockActions';
import {backgroundWork} from '../support/runningStore';
import {homeIn, openHome, openStore} from '../support/store';

const ACTIONS = {
  tap: (app, {roomId}) => logUse(app, roomId),
  correct: (app, {roomId, rolls}) => editRoom(app, roomId, {rolls}),
  count: (app, {roomId, rolls}) =>
    countRolls(app, {roomId, found: 1, left: rolls}),
  move: (app, {roomId, otherRoomId, rolls}) =>
    moveRolls(app, {fromRoomId: roomId, toRoomId: otherRoomId, rolls}),
  checkOff: (app, {roomId, rolls}) =>
    addPurchase(
      app,
      {roomId, packs: 2, rollsPerPack: rolls},
      activeItems(app.getState()),
    ),
  undo: (app, {undo}) => undo?.(),
  addRoom: (app, {rolls}) =>
    addRoom(app, {name: `Room ${rolls}`, rolls, threshold: 4}),
  deleteRoom: (app, {roomId}) => deleteRoom(app, roomId),
  addHome: (app, {rolls}) =>
    addHousehold(app, 'Cabin', {name: 'Loo', rolls, threshold: 4}),
  restore: app => importHousehold(app, contentsOf(homeIn(app))),
  deleteHome: app => forgetHousehold(app, homeIn(app).id),
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  room: fc.nat(3),
  rolls: fc.integer({min: 1, max: 6}),
});

/** The closet's log is two events short of a new page. */
async function homeWithTwoRooms() {
  const app = await openHome();
  addRoom(app, {name: 'Bath', rolls: 3, threshold: 4});
  const closet = addRoom(app, {name: 'Closet', rolls: 60, threshold: 20});
  for (let tap = 0; tap < 47; tap++) {
    logUse(app, closet);
  }
  await app.writes.settled();
  return app;
}

function perform(app, {action, room, rolls}, undo) {
  const ids = activeRooms(homeIn(app).rooms).map(({id}) => id);
  const roomId = ids[room % ids.length] ?? 'gone';
  const otherRoomId = ids[(room + 1) % ids.length];
  try {
    const result = ACTIONS[action](app, {roomId, otherRoomId, rolls, undo});
    return typeof result === 'function' ? result : undo;
  } catch (error) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
}

/** Gives the households before and after the action that the kill hit. */
async function actUntilKilled(app, steps) {
  let before;
  let undo;
  for (const next of steps) {
    before = app.getState().households;
    undo = perform(app, next, undo);
    await backgroundWork();
    if (app.services.storage.isKilled) {
      app.writes.stopRetrying();
      return [before, app.getState().households];
    }
  }
  return [app.getState().households];
}

test('a kill at any write leaves each action whole or absent', async () => {
  const steps = fc.array(step, {minLength: 20, maxLength: 20});
  const fatalWrite = fc.integer({min: 1, max: 20});

  await fc.assert(
    fc.asyncProperty(steps, fatalWrite, async (story, nthWrite) => {
      const app = await homeWithTwoRooms();
      app.services.storage.killAtWrite(nthWrite);
      const wholeStates = await actUntilKilled(app, story);

      const storage = app.services.storage.afterRestart();
      const restarted = await openStore({storage});

      expect(wholeStates).toContainEqual(restarted.getState().households);
    }),
    {seed: 2027, numRuns: 300},
  );
});
