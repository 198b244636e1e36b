import { fromSql } from './migration';

export default fromSql(`
  create table availability (
    id text primary key,
    "userId" text not null references users (id),
    start bigint not null,
    "end" bigint not null,
    note text
  );
  create index availability_by_user on availability ("userId", "end");
  create index availability_by_start on availability (start, id, "end");
`);
