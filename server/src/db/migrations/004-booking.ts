import { fromSql } from './migration';

export default fromSql(`
  create table bookings (
    id text primary key,
    "aircraftId" text not null references aircraft (id),
    "instructorId" text references users (id),
    "userId" text not null references users (id),
    start bigint not null,
    "end" bigint not null,
    "exerciseId" text references exercises (id),
    status text not null,
    "supervisorId" text references users (id),
    "createdById" text not null references users (id),
    "createdAt" bigint not null,
    "cancelledById" text references users (id),
    "cancelledAt" bigint,
    "cancelReason" text,
    check (start < "end")
  );
  create index bookings_by_start on bookings (start);
  create index bookings_open on bookings ("userId", start, "end", id, status)
    where status in ('requested', 'confirmed');
  create index bookings_open_by_start on bookings (start, id)
    where status in ('requested', 'confirmed');
  create index bookings_by_supervisor on bookings ("userId", "supervisorId", start)
    where "supervisorId" is not null;
  create table occupancy (
    "resourceId" text not null,
    step integer not null,
    "holderId" text not null,
    "expiresAt" bigint,
    primary key ("resourceId", step)
  ) without rowid;
  create table reservations (
    id text primary key,
    "aircraftId" text not null references aircraft (id),
    "instructorId" text references users (id),
    start bigint not null,
    "end" bigint not null,
    "expiresAt" bigint
  );
  create index reservations_by_start on reservations (start);
  create table blocks (
    id text primary key,
    "aircraftId" text references aircraft (id),
    "instructorId" text references users (id),
    start bigint not null,
    "end" bigint not null,
    reason text not null,
    "createdById" text not null references users (id)
  );
  create index blocks_by_end on blocks ("end");
  create table "calendarVersions" (
    day integer primary key,
    version bigint not null
  );
`);
