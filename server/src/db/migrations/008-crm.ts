import { fromSql } from './migration';

export default fromSql(`
  create table "crmState" (
    id integer primary key check (id = 1),
    "feedId" text not null,
    seq bigint not null,
    connection text not null
  );
  create table "crmRecords" (
    id text primary key,
    entity text not null,
    "crmId" text,
    confirmed text,
    cleaned text not null,
    problem text,
    shown text,
    "syncState" text not null,
    "contactHint" text,
    seq bigint not null,
    "updatedAt" bigint not null,
    "dueAt" bigint,
    faults integer not null,
    "waitsFor" text,
    "leaseToken" text,
    "leaseUntil" bigint
  );
  create unique index crm_records_by_crm_id on "crmRecords" ("crmId", entity);
  create index crm_records_by_seq on "crmRecords" (seq);
  create index crm_records_by_contact on "crmRecords" ("contactHint")
    where "contactHint" is not null;
  create index crm_records_due on "crmRecords" ("dueAt", seq)
    where "dueAt" is not null;
  create index crm_records_waiting on "crmRecords" ("waitsFor")
    where "waitsFor" is not null;
  create index crm_records_unreadable on "crmRecords" (id)
    where problem is not null;
  create table "crmEdits" (
    id text primary key,
    "recordId" text,
    "authorId" text,
    position integer not null,
    state text not null,
    failure text,
    content text,
    "createdAt" bigint not null
  );
  create index crm_edits_open on "crmEdits" ("recordId", position)
    where content is not null;
`);
