import { fromSql } from './migration';

export default fromSql(`
  create table documents (
    id text primary key,
    "userId" text not null references users (id),
    type text not null,
    number text not null,
    "issuedOn" text not null,
    "expiresOn" text,
    "updatedAt" bigint not null
  );
  create index documents_by_user on documents ("userId", "expiresOn");
  create table "documentFiles" (
    "documentId" text primary key references documents (id) on delete cascade,
    "mediaType" text not null,
    size integer not null,
    content bytea not null
  );
`);
