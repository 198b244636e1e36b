import type { School } from '@flight-school/domain/school';
import { gathered } from '../../db/gather';
import { statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import { OperatorError } from '../../operatorError';

const selectSchool = statement(db =>
  db.selectFrom('school').select('settings'),
);

const loadSchool = gathered<'school', School | undefined>(async (db, calls) => {
  const row = await selectSchool.first(db, {});
  const school = row && (JSON.parse(row.settings) as School);
  return calls.map(() => school);
});

export const findSchool = (db: Db): Promise<School | undefined> =>
  loadSchool(db, 'school');

export const noSchoolYet = (): OperatorError =>
  new OperatorError(
    'There is no school here yet. Run "flight-school init" first.',
  );

export async function readSchool(db: Db): Promise<School> {
  const school = await findSchool(db);
  if (!school) {
    throw noSchoolYet();
  }
  return school;
}

export async function saveSchool(db: Db, school: School): Promise<void> {
  const settings = JSON.stringify(school);
  await db
    .insertInto('school')
    .values({ id: 1, settings })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ settings }))
    .execute();
}
