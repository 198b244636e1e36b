import { fromSql } from './migration';

export default fromSql(`
  create table challenges (
    id text primary key,
    title text not null,
    points integer not null,
    "startsOn" text not null,
    "endsOn" text not null
  );
  create index challenges_by_end on challenges ("endsOn", id);

  create table participants (
    "challengeId" text not null references challenges (id),
    "userId" text not null references users (id),
    "completedAt" bigint,
    primary key ("challengeId", "userId")
  ) without rowid;
  create index participants_by_completion on participants ("completedAt");
`);
