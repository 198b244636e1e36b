import { hintsOf } from '../../features/crm/records/contacts';
import { fromSql, type Migration } from './migration';

const addColumn = fromSql(`
  alter table "crmRecords" add column "secondHint" text;
  create index crm_records_by_second_contact on "crmRecords" ("secondHint")
    where "secondHint" is not null;
`);

const migration: Migration = async (db, engine) => {
  await addColumn(db, engine);
  const rows = await db
    .selectFrom('crmRecords')
    .select(['id', 'shown'])
    .where('contactHint', 'is not', null)
    .where('shown', 'like', '%, %')
    .execute();
  for (const { id, shown } of rows) {
    const hints = hintsOf(JSON.parse(shown!).contact);
    await db
      .updateTable('crmRecords')
      .set(hints)
      .where('id', '=', id)
      .execute();
  }
};

export default migration;
