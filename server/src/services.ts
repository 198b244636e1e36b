import type { School } from '@flight-school/domain/school';
import { dateIn } from '@flight-school/domain/time';
import type { Database } from './db/database';
import type { Db } from './db/tables';
import type { WriteWith } from './db/writeQueue';
import { readSchool } from './features/school/school';
import type { Settings } from './settings';

export type Clock = () => number;

/** What a use case reads with. */
export interface View {
  db: Db;
  now: number;
  school: School;
  settings: Settings;
}

/** What a use case writes with: a transaction that has the database to itself. */
export interface Unit extends View {
  writable: true;
}

/** Today's date in the school's zone. */
export const todayOf = ({ now, school }: View): string =>
  dateIn(now, school.timeZone);

export interface Services {
  database: Database;
  settings: Settings;
  clock: Clock;
  view(): Promise<View>;
  /** A view that no commit changes, for figures that must agree with each other. */
  snapshot<Result>(work: (view: View) => Promise<Result>): Promise<Result>;
  write: WriteWith<Unit>;
}

export function createServices(
  database: Database,
  settings: Settings,
  clock: Clock = Date.now,
): Services {
  const viewOf = async (db: Db): Promise<View> => ({
    db,
    school: await readSchool(db),
    now: clock(),
    settings,
  });
  return {
    database,
    settings,
    clock,
    view: () => viewOf(database.read),
    snapshot: work => database.snapshot(async db => work(await viewOf(db))),
    write: (work, subject) =>
      database.write(
        async db => work({ ...(await viewOf(db)), writable: true }),
        subject,
      ),
  };
}
