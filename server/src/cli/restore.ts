import { openDatabase } from '../db/database';
import { checkBackup, restore } from '../features/backup/restore';
import { createServices } from '../services';
import { readSettings } from '../settings';
import { workOnFile } from './fileWork';

export function runRestore(file: string): Promise<void> {
  return workOnFile(file, async showProgress => {
    const settings = readSettings(process.env);
    const backup = await checkBackup(file);
    const database = await openDatabase(settings);
    try {
      await restore(createServices(database, settings), backup, done =>
        showProgress(done, backup.rowCount),
      );
    } finally {
      await database.close();
    }
    console.log(`Restored ${backup.rowCount} rows from ${file}.`);
  });
}
