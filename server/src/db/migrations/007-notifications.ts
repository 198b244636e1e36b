import { fromSql } from './migration';

// News is found through its post. In an index by member, one post would
// rewrite a page for each of them.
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
  create index notifications_by_user on notifications ("userId", at, id)
    where kind <> 'news';
  create index notifications_unread on notifications ("userId")
    where kind <> 'news' and read = 0;
  create index notifications_by_post on notifications ("refId", "userId", read)
    where kind = 'news';
  create table "notificationPreferences" (
    "userId" text primary key references users (id),
    "flightReminders" integer not null,
    "documentReminders" integer not null,
    "bookingEmails" integer not null
  );
`);
