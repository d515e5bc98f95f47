import {readFileSync} from 'node:fs';

/** Never edit the file: it stands for the backups that people have made. */
export const SAMPLE_BACKUP = readFileSync(
  require.resolve('../fixtures/backup-format-1.json'),
  'utf8',
);
