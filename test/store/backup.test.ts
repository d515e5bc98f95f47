import {sampleHousehold} from '../../dev/sample/sampleHousehold';
import {simulateHousehold} from '../../dev/sample/simulateHousehold';
import {backupSummaryOf} from '../../src/domain/backup';
import {totalsOf} from '../../src/domain/prices';
import {deleteAllData} from '../../src/store/deleteAll';
import {exportBackup} from '../../src/store/exportActions';
import {importHousehold} from '../../src/store/householdActions';
import {readBackup, restoreBackup} from '../../src/store/restoreActions';
import {addRoom} from '../../src/store/roomActions';
import {recordPrefix} from '../../src/store/saving/keys';
import {activeOutlook} from '../../src/store/selectors';
import type {ShareOutcome} from '../../src/types/services';
import {
  homeIn,
  openHome,
  openStore,
  restart,
  type TestStore,
} from '../support/store';

function figuresOf(app: TestStore) {
  return {
    outlook: activeOutlook(app.getState()),
    spend: totalsOf([...homeIn(app).purchases.values()]),
  };
}

test('backup, delete all and restore give the same counts, predictions and spend', async () => {
  const app = await openStore();
  await importHousehold(app, sampleHousehold(app.services.clock.now()));
  const before = figuresOf(app);

  await exportBackup(app);
  await deleteAllData(app);
  const [file] = app.services.shareSheet.files;
  await restoreBackup(app, await readBackup(file.text));

  const after = figuresOf(await restart(app));
  expect(after.outlook.rooms.map(room => room.rollsLeft)).toEqual([11, 7, 2]);
  expect(after).toEqual(before);
});

test('a home with an unreadable room still makes a backup that restores', async () => {
  const app = await openHome();
  const roomId = addRoom(app, {name: 'Bath', rolls: 8, threshold: 4});
  app.writes.save({[recordPrefix(homeIn(app).id) + roomId]: 'damaged'});

  await exportBackup(await restart(app));

  const [file] = app.services.shareSheet.files;
  expect(backupSummaryOf(await readBackup(file.text)).homeName).toBe('My home');
});

test('a long history reports its progress in steps', async () => {
  const app = await openStore();
  const rooms = [{name: 'Bath', rollsPerDay: 1, threshold: 4}];
  const now = app.services.clock.now();
  await importHousehold(
    app,
    simulateHousehold({name: 'Inn', seed: 0.1, now, days: 3000, rooms}),
  );
  const onProgress = jest.fn();

  await exportBackup(app, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

describe('the date of the last backup', () => {
  async function dateAfter(outcome: ShareOutcome) {
    const app = await openHome();
    app.services.shareSheet.outcome = outcome;
    await exportBackup(app);
    return app.getState().settings.lastBackupAt[homeIn(app).id];
  }

  test('is kept when the phone cannot say how the share ended', async () => {
    expect(await dateAfter('unknown')).toBe(Date.parse('2027-03-10T12:00Z'));
  });

  test('is not kept when the share is cancelled', async () => {
    expect(await dateAfter('cancelled')).toBeUndefined();
  });
});
