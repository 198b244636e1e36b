import { existsSync } from 'node:fs';
import { openDatabase, sqliteFileIn } from '../db/database';
import { migrate } from '../db/migrate';
import { noSchoolYet, readSchool } from '../features/school/school';
import { OperatorError } from '../operatorError';
import { createServices, type Services } from '../services';
import { readSettings, type Settings } from '../settings';

/** Refuses a folder with no database, where opening would create one. */
export function readSchoolSettings(): Settings {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL && !existsSync(sqliteFileIn(settings.DATA_DIR))) {
    throw noSchoolYet();
  }
  return settings;
}

/** Opens and migrates the database for the length of `work`. */
export async function withServices<Result>(
  settings: Settings,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(settings);
  try {
    await migrate(database);
    return await work(createServices(database, settings));
  } finally {
    await database.close();
  }
}

/** The same for the real school that the environment names, which must exist. */
export async function withSchool<Result>(
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  return withServices(readSchoolSettings(), async services => {
    if ((await readSchool(services.database.read)).demo) {
      throw new OperatorError(
        'This is the data of a demo, whose passwords are public. Run "flight-school init" with another DATA_DIR.',
      );
    }
    return work(services);
  });
}
