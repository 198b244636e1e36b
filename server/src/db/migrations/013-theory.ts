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
`);
