import { existsSync } from 'node:fs';
import { openDatabase, sqliteFileIn } from '../db/database';
import { backUp } from '../features/backup/backUp';
import { noSchoolYet } from '../features/school/school';
import { readSettings } from '../settings';
import { workOnFile } from './fileWork';

export function runBackup(file: string): Promise<void> {
  return workOnFile(file, async showProgress => {
    const settings = readSettings(process.env);
    if (
      !settings.DATABASE_URL &&
      !existsSync(sqliteFileIn(settings.DATA_DIR))
    ) {
      throw noSchoolYet();
    }
    const database = await openDatabase(settings);
    try {
      const rowCount = await backUp(database, file, showProgress);
      console.log(`Backed up ${rowCount} rows to ${file}.`);
    } finally {
      await database.close();
    }
  });
}
