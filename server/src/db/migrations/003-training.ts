import { fromSql } from './migration';

export default fromSql(`
  create table exercises (
    id text primary key,
    position integer not null,
    phase text not null,
    code text not null unique,
    title text not null,
    "requiredMinutes" integer not null,
    "isMilestone" integer not null
  );
  create table "exerciseProgress" (
    "userId" text not null references users (id),
    "exerciseId" text not null references exercises (id),
    status text not null,
    "completedAt" bigint,
    primary key ("userId", "exerciseId")
  );
  create table assignments (
    "studentId" text not null references users (id),
    "instructorId" text not null references users (id),
    primary key ("studentId", "instructorId")
  );
`);
