import { fromSql } from './migration';

export default fromSql(`
  create table questions (
    id text primary key,
    subject text not null,
    text text not null,
    options text not null,
    "correctIndex" integer not null,
    explanation text
  );
  create index questions_by_subject on questions (subject, id);

  create table "questionPieces" (
    id text primary key,
    subject text not null,
    count integer not null,
    content text not null
  );
  create index pieces_by_subject on "questionPieces" (subject, id, count);

  create table "savedQuestions" (
    "userId" text not null references users (id),
    "questionId" text not null references questions (id),
    "savedAt" bigint not null,
    primary key ("userId", "questionId")
  ) without rowid;

  create table attempts (
    "userId" text not null references users (id),
    id text not null,
    subject text not null,
    total integer not null,
    correct integer not null,
    "startedAt" bigint not null,
    "finishedAt" bigint not null,
    answers text not null,
    primary key ("userId", id)
  );
  create index attempts_by_time on attempts ("userId", "finishedAt", id);
`);
