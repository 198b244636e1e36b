import { fromSql } from './migration';

export default fromSql(`
  create table "logEntries" (
    id text primary key,
    "userId" text not null references users (id),
    "bookingId" text unique references bookings (id),
    date text not null,
    "aircraftId" text references aircraft (id),
    "aircraftText" text,
    "dualMin" integer not null,
    "soloMin" integer not null,
    "picMin" integer not null,
    landings integer not null,
    "exerciseId" text references exercises (id),
    assessment text,
    "assessorId" text references users (id),
    remarks text,
    "filedById" text not null references users (id),
    "filedAt" bigint not null,
    "voidedAt" bigint
  );
  create index log_by_user on "logEntries" ("userId", date, id);
  create index log_by_exercise on "logEntries" ("userId", "exerciseId", date, id)
    where "exerciseId" is not null;
  create table "logRevisions" (
    id text primary key,
    "entryId" text not null references "logEntries" (id),
    at bigint not null,
    "byId" text not null references users (id),
    reason text not null,
    "dualMin" integer not null,
    "soloMin" integer not null,
    "picMin" integer not null,
    landings integer not null
  );
  create index revisions_by_entry on "logRevisions" ("entryId");
`);
