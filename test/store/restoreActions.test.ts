import {contentsOf} from '../../src/domain/contents';
import {detailsOf} from '../../src/domain/household';
import {
  pickBackup,
  readBackup,
  restoreBackup,
} from '../../src/store/restoreActions';
import {activeOutlook, householdsByName} from '../../src/store/selectors';
import {logUse} from '../../src/store/stockActions';
import {SAMPLE_BACKUP} from '../support/sampleBackup';
import {homeIn, openStore, restart, type TestStore} from '../support/store';

async function restoreSample(app: TestStore) {
  await restoreBackup(app, await readBackup(SAMPLE_BACKUP));
  return app;
}

test('a backup of format 1 restores its rooms and counts', async () => {
  const app = await restart(await restoreSample(await openStore()));

  const {rooms} = activeOutlook(app.getState());
  expect(rooms.map(({room, tally}) => [room.name, tally.count])).toEqual([
    ['Gäste, "oben"', 7],
    ['Closet', 18],
  ]);
});

test('a backup of format 1 loses no record and no field', async () => {
  const app = await restart(await restoreSample(await openStore()));

  const {records, events} = contentsOf(homeIn(app));
  expect([...records, ...events]).toEqual(JSON.parse(SAMPLE_BACKUP).entries);
});

test('a restore leaves the home that the backup was made of alone', async () => {
  const app = await restoreSample(await openStore());
  logUse(app, 'bath');
  const original = homeIn(app);

  await restoreSample(app);

  expect(app.getState().households.get(original.id)).toBe(original);
});

test('a restored home gets a name of its own', async () => {
  const app = await restoreSample(await restoreSample(await openStore()));

  const homes = householdsByName(app.getState().households);
  expect(homes.map(home => detailsOf(home).name)).toEqual([
    'Müller’s flat 🧻',
    'Müller’s flat 🧻 2',
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${SAMPLE_BACKUP}`],
  ['Windows line ends', SAMPLE_BACKUP.replaceAll('\n', '\r\n')],
  ['old Mac line ends', SAMPLE_BACKUP.replaceAll('\n', '\r')],
  ['indentation', JSON.stringify(JSON.parse(SAMPLE_BACKUP), null, 2)],
])('a backup saved again with %s reads the same', async (_, text) => {
  expect(await readBackup(text)).toEqual(await readBackup(SAMPLE_BACKUP));
});

test.each([
  ['a spreadsheet', 'Date,Room\n2027-03-01,Bath', 'not a Spareroll backup'],
  [
    'another app’s JSON',
    '{"version":1,"entries":[]}',
    'not a Spareroll backup',
  ],
  ['an empty file', '', 'This file is empty'],
  ['half a backup', SAMPLE_BACKUP.slice(0, 1500), 'cut short'],
  [
    'a newer backup',
    SAMPLE_BACKUP.replace('"version":1', '"version":2'),
    'newer version',
  ],
  [
    'a bad record',
    SAMPLE_BACKUP.replace('"ply":3', '"ply":"3"'),
    'a value for “ply” is missing or wrong',
  ],
  [
    'a bad event',
    SAMPLE_BACKUP.replace('"delta":-1', '"delta":null'),
    'a value for “delta” is missing or wrong',
  ],
  [
    'history without its room',
    SAMPLE_BACKUP.replace('"id":"bath"', '"id":"other"'),
    'history for a room that is missing',
  ],
])('%s is refused with its cause', async (_, text, cause) => {
  await expect(readBackup(text)).rejects.toThrow(cause);
});

test('a file over 50 MB is refused by its size alone', async () => {
  const app = await openStore();
  app.services.filePicker.willPick(SAMPLE_BACKUP, 50_000_001);

  await expect(pickBackup(app)).rejects.toThrow('over 50 MB');
});

test('choosing a file changes nothing on the phone', async () => {
  const app = await openStore();
  app.services.filePicker.willPick(SAMPLE_BACKUP);

  await pickBackup(app);

  expect(app.services.storage.entries).toEqual({});
});
