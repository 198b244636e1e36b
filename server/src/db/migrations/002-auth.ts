import { fromSql } from './migration';

export default fromSql(`
  create table sessions (
    "tokenHash" text primary key,
    "userId" text not null references users (id),
    "lastUsedAt" bigint not null,
    "resetUntil" bigint
  ) without rowid;
  create index sessions_by_user on sessions ("userId");
  create table "signInFailures" (
    "emailHash" text primary key,
    count integer not null,
    since bigint not null
  );
  create table "signInCodes" (
    id text primary key,
    "emailHash" text not null,
    "userId" text,
    "codeHash" text not null,
    "triesLeft" integer not null,
    requested integer not null,
    "mailId" text,
    "createdAt" bigint not null
  );
  create index codes_by_email on "signInCodes" ("emailHash");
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
