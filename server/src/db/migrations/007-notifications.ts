import { fromSql } from './migration';

export default fromSql(`
  create table notifications (
    id text primary key,
    "userId" text not null references users (id),
    kind text not null,
    "refId" text not null,
    detail text not null,
    read integer not null,
    at bigint not null
  );
  create index notifications_by_user on notifications ("userId", at, id);
`);
