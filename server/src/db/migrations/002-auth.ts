import { fromSql } from './migration';

export default fromSql(`
  create table sessions (
    "tokenHash" text primary key,
    "userId" text not null references users (id),
    "lastUsedAt" bigint not null
  ) without rowid;
  create index sessions_by_user on sessions ("userId");
  create table "signInFailures" (
    "emailHash" text primary key,
    count integer not null,
    since bigint not null
  );
  create table mail (
    id text primary key,
    "userId" text not null references users (id),
    subject text not null,
    text text not null,
    attempts integer not null,
    "dueAt" bigint not null,
    "expiresAt" bigint not null
  );
  create index mail_by_due on mail ("dueAt");
`);
