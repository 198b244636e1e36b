import {
  blockSchema,
  placedBlockSchema,
  type Block,
  type NewBlock,
  type PlacedBlock,
} from '@flight-school/domain/blocks';
import { calendarSchema, type Calendar } from '@flight-school/domain/calendar';
import { pageOf, type Page } from '@flight-school/domain/fields';
import { del, get, post, type Call } from '../api';

/** For the blocks of one day, which any member may see. */
export const readDay = (date: string): Call<Calendar> =>
  get('/calendar', calendarSchema, { from: date, to: date });

export const listBlocks = (): Call<Page<Block>> =>
  get('/blocks', pageOf(blockSchema));

export const createBlock = (block: NewBlock): Call<PlacedBlock> =>
  post('/blocks', placedBlockSchema, block);

export const liftBlock = (id: string): Call<Block> =>
  del(`/blocks/${id}`, blockSchema);
