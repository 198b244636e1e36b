import { z } from 'zod';
import { fieldRule, idSchema, instantSchema, requiredText } from './fields';
import type { Actor } from './people';
import { overlaps, type Span } from './time';

export const newBlockSchema = z
  .object({
    aircraftId: idSchema.nullish(),
    instructorId: idSchema.nullish(),
    start: instantSchema,
    end: instantSchema,
    reason: requiredText(200),
  })
  .refine(
    ({ start, end }) => Date.parse(start) < Date.parse(end),
    fieldRule('endBeforeStart', 'Must be after the start', 'end'),
  );
export type NewBlock = z.infer<typeof newBlockSchema>;

/** With neither an aircraft nor an instructor, a block closes the whole school. */
export const blockSchema = z.object({
  id: z.string(),
  aircraftId: z.string().nullable(),
  instructorId: z.string().nullable(),
  start: z.string(),
  end: z.string(),
  /** Null for students and pilots when the block is an instructor's time off. */
  reason: z.string().nullable(),
  createdById: z.string().nullable(),
});
export type Block = z.infer<typeof blockSchema>;

export const placedBlockSchema = blockSchema.extend({
  displaced: z.array(z.string()),
});
export type PlacedBlock = z.infer<typeof placedBlockSchema>;

type BlockTarget = Pick<Block, 'aircraftId' | 'instructorId'>;

/** The aircraft and people that something takes up, and for how long. */
export interface Claim extends Span {
  aircraftId: string;
  instructorId: string | null;
  userId: string | null;
}

export function blockHits(block: BlockTarget & Span, claim: Claim): boolean {
  const { aircraftId, instructorId } = block;
  const hitsTarget =
    instructorId === null
      ? aircraftId === null || aircraftId === claim.aircraftId
      : aircraftId === claim.aircraftId ||
        instructorId === claim.instructorId ||
        instructorId === claim.userId;
  return hitsTarget && overlaps(block, claim);
}

export function mayBlock(actor: Actor, target: BlockTarget): boolean {
  if (actor.role !== 'instructor') {
    return actor.role === 'staff';
  }
  return target.instructorId === null
    ? target.aircraftId !== null
    : target.instructorId === actor.id;
}

export const mayLiftBlock = (
  actor: Actor,
  block: Pick<Block, 'createdById'>,
): boolean =>
  actor.role === 'staff' ||
  (actor.role === 'instructor' && block.createdById === actor.id);
