import {
  backupEntriesOf,
  backupLines,
  backupText,
  checkBackupSize,
} from '../domain/backup';
import {
  productsSpreadsheet,
  purchasesSpreadsheet,
  roomsSpreadsheet,
  usageSpreadsheet,
  type Spreadsheet,
} from '../domain/csv/spreadsheets';
import {csvLines, csvText} from '../domain/csv/text';
import {detailsOf} from '../domain/household';
import type {Household} from '../types/household';
import type {Day} from '../types/records';
import {mapSlices, type OnProgress} from '../utils/slices';
import type {AppStore} from './appStore';
import {activeHousehold} from './selectors';
import {changeSettings} from './settingsActions';

/** Hands the share sheet four spreadsheets of the household on screen. */
export async function exportCsv(
  app: AppStore,
  onProgress?: OnProgress,
): Promise<void> {
  const {today} = app.getState();
  const household = activeHousehold(app.getState());
  const texts = {
    // Usage is nearly all of the work.
    usage: await csvOf(usageSpreadsheet(household), onProgress),
    purchases: await csvOf(purchasesSpreadsheet(household)),
    rooms: await csvOf(roomsSpreadsheet(household, today)),
    products: await csvOf(productsSpreadsheet(household)),
  };
  await app.services.shareSheet.shareFiles(
    Object.entries(texts).map(([subject, text]) => ({
      name: `${fileTitle(household, subject, today)}.csv`,
      mimeType: 'text/csv',
      text,
    })),
  );
}

/** Hands the share sheet one file that holds the whole household on screen. */
export async function exportBackup(
  app: AppStore,
  onProgress?: OnProgress,
): Promise<void> {
  const {clock, shareSheet} = app.services;
  const savedAt = clock.now();
  const household = activeHousehold(app.getState());
  const entries = backupEntriesOf(household);
  const blocks = await mapSlices(entries, backupLines, onProgress);
  const text = backupText(savedAt, blocks);
  checkBackupSize(text.length);

  const name = `${fileTitle(household, 'backup', app.getState().today)}.json`;
  const file = {name, mimeType: 'application/json', text};
  if ((await shareSheet.shareFiles([file])) !== 'cancelled') {
    const {lastBackupAt} = app.getState().settings;
    changeSettings(app, {
      lastBackupAt: {...lastBackupAt, [household.id]: savedAt},
    });
  }
}

async function csvOf<Item>(
  {items, columns}: Spreadsheet<Item>,
  onProgress?: OnProgress,
): Promise<string> {
  const cells = Object.values(columns);
  const linesOf = (slice: Item[]): string =>
    csvLines(slice.map(item => cells.map(cell => cell(item))));
  const blocks = await mapSlices(items, linesOf, onProgress);
  return csvText(Object.keys(columns), blocks);
}

function fileTitle(household: Household, subject: string, today: Day): string {
  return `Spareroll ${subject} ${detailsOf(household).name} ${today}`;
}
