import { fromSql } from './migration';

export default fromSql(`
  create table "introBookings" (
    id text primary key,
    "refCode" text not null unique,
    name text not null,
    contact text not null,
    "contactKey" text not null,
    "weightKg" integer not null,
    start bigint not null,
    "end" bigint not null,
    status text not null,
    "cancelledBy" text,
    "aircraftId" text not null references aircraft (id),
    "instructorId" text references users (id),
    "leadId" text not null,
    "createdAt" bigint not null
  );
  create index intro_by_start on "introBookings" (start, id);
  create index intro_by_status on "introBookings" (status, start, id);
  create index intro_by_contact on "introBookings" ("contactKey");
  create table "introAttempts" (
    "addressHash" text not null,
    kind text not null,
    at bigint not null
  );
  create index intro_attempts_by_address on "introAttempts" ("addressHash", kind, at);
`);
