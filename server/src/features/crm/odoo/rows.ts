import { toIso } from '@flight-school/domain/time';
import { z } from 'zod';
import { parseAnswer } from './client';

/** A row exactly as Odoo sent it. The guard compares these. */
export const rawRowSchema = z.looseObject({ id: z.number() });
export type RawRow = z.infer<typeof rawRowSchema>;
export const rawRowsSchema = z.array(rawRowSchema);

/** Columns to write. `false` empties one, and a reference is an id. */
export type Columns = Record<string, string | number | boolean | number[]>;

/** What `web_read` takes: the columns to read, and those of the rows they refer to. */
export interface Specification {
  [column: string]: { fields?: Specification };
}

type Shape = Record<string, z.ZodType>;
export type Row<S extends Shape> = z.output<z.ZodObject<S>> & { id: number };

const relatedShapes = new WeakMap<z.ZodType, Shape>();

const rowOf = <S extends Shape>(shape: S): z.ZodType<Row<S>> =>
  z.object({ id: z.number(), ...shape }) as z.ZodType as z.ZodType<Row<S>>;

const orNull = <T>(schema: z.ZodType<T>): z.ZodType<T | null> =>
  z.preprocess(value => (value === false ? null : value), schema.nullable());

export const text = orNull(z.string()).transform(value => value ?? '');
export const flag = z.boolean();
export const reference = orNull(z.number());

/** A reference, read with some columns of its row. */
export function one<S extends Shape>(shape: S): z.ZodType<Row<S> | null> {
  const schema = orNull(rowOf(shape));
  relatedShapes.set(schema, shape);
  return schema;
}

export function many<S extends Shape>(shape: S): z.ZodType<Row<S>[]> {
  const schema = z.array(rowOf(shape));
  relatedShapes.set(schema, shape);
  return schema;
}

function specificationOf(shape: Shape): Specification {
  return Object.fromEntries(
    Object.entries(shape).map(([column, schema]) => {
      const related = relatedShapes.get(schema);
      return [column, related ? { fields: specificationOf(related) } : {}];
    }),
  );
}

/** Declares columns once, both for asking Odoo and for checking its answer. */
export function defineRow<S extends Shape>(
  shape: S,
): { specification: Specification; parse: (raw: RawRow) => Row<S> } {
  const schema = rowOf(shape);
  return {
    specification: specificationOf(shape),
    parse: raw => parseAnswer(schema, raw),
  };
}

/** Odoo writes instants in UTC as `2027-01-31 12:00:00`. */
export const toStamp = (instant: number): string =>
  toIso(instant).slice(0, 19).replace('T', ' ');

export const fromStamp = (stamp: string): number =>
  Date.parse(`${stamp.replace(' ', 'T')}Z`);
