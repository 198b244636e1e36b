import type { Locale, Role } from '@flight-school/domain/people';
import type { Flag } from '../../db/tables';

export interface UserRow {
  id: string;
  role: Role;
  name: string;
  /** The name folded for sorting and searching. */
  nameKey: string;
  email: string;
  phone: string | null;
  locale: Locale;
  passwordHash: string | null;
  active: Flag;
  createdAt: number;
  /** When the account was deleted, leaving this row anonymous. */
  erasedAt: number | null;
}

declare module '../../db/tables' {
  interface Tables {
    users: UserRow;
  }
}
