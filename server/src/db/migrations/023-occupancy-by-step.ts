import { fromSql } from './migration';

// Ordered by time, the rows of one booking share a page of the database.
export default fromSql(`
  create table "occupancyByStep" (
    step integer not null,
    "resourceId" text not null,
    "holderId" text not null,
    "expiresAt" bigint,
    primary key (step, "resourceId")
  ) without rowid;
  insert into "occupancyByStep"
    select step, "resourceId", "holderId", "expiresAt" from occupancy;
  drop table occupancy;
  alter table "occupancyByStep" rename to occupancy;
`);
