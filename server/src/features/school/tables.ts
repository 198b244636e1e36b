export interface SchoolRow {
  id: 1;
  /** A `School` as JSON. */
  settings: string;
}

declare module '../../db/tables' {
  interface Tables {
    school: SchoolRow;
  }
}
