import { fromSql } from './migration';

export default fromSql(`
  create table posts (
    id text primary key,
    "authorId" text not null references users (id),
    title text not null,
    "createdAt" bigint not null,
    "editedAt" bigint,
    body text not null
  );
  create index posts_by_time on posts ("createdAt", id);

  create table comments (
    id text primary key,
    "postId" text not null references posts (id),
    "authorId" text not null references users (id),
    "createdAt" bigint not null,
    "editedAt" bigint,
    body text not null
  );
  create index comments_by_post on comments ("postId", "createdAt", id);
  create index comments_by_author on comments ("authorId");
`);
