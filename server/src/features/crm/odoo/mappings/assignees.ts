// Our task has one assignee and Odoo's any number, in order of name.
// Where there are several, a tag on the task says which is ours.
import { many, text, type Columns, type Row } from '../rows';
import type { Toolkit } from './mapping';

export const ASSIGNEE_COLUMNS = {
  user_ids: many({ email_normalized: text, login: text }),
  tag_ids: many({ name: text }),
};
type Task = Row<typeof ASSIGNEE_COLUMNS>;
type User = Task['user_ids'][number];

const TAG_PREFIX = 'Assignee: ';

const emailOf = (user: User): string =>
  user.email_normalized || user.login.toLowerCase();

function ourUser({ user_ids: users, tag_ids: tags }: Task): User | undefined {
  const isTagged = (user: User): boolean =>
    tags.some(({ name }) => name === TAG_PREFIX + emailOf(user));
  return users.find(isTagged) ?? users[0];
}

export function assigneeOf(row: Task): string | null {
  const user = ourUser(row);
  return user ? emailOf(user) : null;
}

/** Replaces our assignee and keeps the others. */
export async function assigneeColumns(
  email: string | null,
  row: Task | null,
  { references }: Toolkit,
): Promise<Columns> {
  const replaced = row && ourUser(row);
  const users = new Set(row?.user_ids.map(({ id }) => id));
  if (replaced) {
    users.delete(replaced.id);
  }
  if (email) {
    users.add(await references.user(email));
  }
  const tags = (row?.tag_ids ?? [])
    .filter(({ name }) => !name.startsWith(TAG_PREFIX))
    .map(({ id }) => id);
  if (email && users.size > 1) {
    tags.push(await references.named('project.tags', TAG_PREFIX + email));
  }
  return {
    user_ids: users.size > 0 && [...users],
    tag_ids: tags.length > 0 && tags,
  };
}
