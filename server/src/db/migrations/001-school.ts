import { fromSql } from './migration';

export default fromSql(`
  create table school (
    id integer primary key check (id = 1),
    settings text not null
  );
  create table users (
    id text primary key,
    role text not null,
    name text not null,
    "nameKey" text not null,
    email text not null unique,
    phone text,
    locale text not null,
    "passwordHash" text,
    active integer not null,
    "createdAt" bigint not null
  );
  create index users_by_name on users ("nameKey", id);
  create table aircraft (
    id text primary key,
    registration text not null unique,
    type text not null,
    "hourlyRate" double precision not null,
    intro integer not null,
    active integer not null
  );
  create table "storedReplies" (
    id text primary key,
    "userId" text,
    fingerprint text not null,
    reply text not null,
    "createdAt" bigint not null
  );
`);
