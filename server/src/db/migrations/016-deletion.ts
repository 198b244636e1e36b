import { fromSql } from './migration';

export default fromSql(`
  alter table users add column "erasedAt" bigint;
  create table "deletionRequests" (
    "userId" text primary key references users (id),
    "requestedAt" bigint not null
  );
`);
