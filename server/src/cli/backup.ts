import { openDatabase } from '../db/database';
import { backUp } from '../features/backup/backUp';
import { workOnFile } from './fileWork';
import { readSchoolSettings } from './withServices';

export function runBackup(file: string): Promise<void> {
  return workOnFile(file, async showProgress => {
    const database = await openDatabase(readSchoolSettings());
    try {
      const rowCount = await backUp(database, file, showProgress);
      console.log(`Backed up ${rowCount} rows to ${file}.`);
    } finally {
      await database.close();
    }
  });
}
