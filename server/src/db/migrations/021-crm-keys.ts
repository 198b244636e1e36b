import { fromSql } from './migration';

export default fromSql(`
  alter table "crmRecords" add column "crmKey" text;
  create index crm_records_by_key on "crmRecords" ("crmKey")
    where "crmKey" is not null;
`);
