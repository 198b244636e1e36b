import { fromSql } from './migration';

export default fromSql(`
  create table leavers (
    "userId" text primary key references users (id),
    name text not null,
    email text not null,
    phone text
  );
`);
