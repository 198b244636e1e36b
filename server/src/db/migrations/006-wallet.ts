import { fromSql } from './migration';

export default fromSql(`
  create table packages (
    id text primary key,
    "userId" text not null references users (id),
    position integer not null,
    "purchasedMin" integer not null,
    "adjustedMin" bigint not null,
    "remainingMin" bigint not null check ("remainingMin" >= 0),
    "purchasedAt" text not null,
    "expiresOn" text
  );
  create index packages_by_user on packages ("userId", "purchasedAt", position);
  create table ledger (
    "userId" text not null references users (id),
    position integer not null,
    id text not null,
    "packageId" text references packages (id),
    "deltaMin" integer not null,
    kind text not null,
    "bookingId" text references bookings (id),
    "entryId" text references "logEntries" (id),
    note text,
    "byId" text not null references users (id),
    at bigint not null,
    primary key ("userId", position)
  ) without rowid;
  create index ledger_debt on ledger ("userId", "packageId", "entryId", "bookingId", "deltaMin")
    where "packageId" is null;
  create index ledger_by_entry on ledger ("entryId") where "entryId" is not null;
`);
