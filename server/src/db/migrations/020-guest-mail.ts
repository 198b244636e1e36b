import { fromSql } from './migration';

// SQLite cannot drop "not null" from a column, so the table is made anew.
export default fromSql(`
  alter table "introBookings" add column locale text not null default 'en';
  create table "anyMail" (
    id text primary key,
    "userId" text references users (id),
    "introId" text references "introBookings" (id) on delete cascade,
    subject text not null,
    text text not null,
    attempts integer not null,
    "dueAt" bigint not null,
    "expiresAt" bigint not null
  );
  insert into "anyMail" (id, "userId", subject, text, attempts, "dueAt", "expiresAt")
    select id, "userId", subject, text, attempts, "dueAt", "expiresAt" from mail;
  drop table mail;
  alter table "anyMail" rename to mail;
  create index mail_by_due on mail ("dueAt");
`);
