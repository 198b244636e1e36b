import {
  directorySchema,
  type Directory,
} from '@flight-school/domain/directory';
import { pageOf, type Page } from '@flight-school/domain/fields';
import { memberSchema, type Member } from '@flight-school/domain/people';
import { schoolSchema, type School } from '@flight-school/domain/school';
import { get, type Call } from '../api';

const memberPageSchema = pageOf(memberSchema);

export const readSchool = (): Call<School> => get('/school', schoolSchema);

export const readDirectory = (): Call<Directory> =>
  get('/directory', directorySchema);

/** The members whom the caller may act for. */
export const findMembers = (search: string): Call<Page<Member>> =>
  get('/members', memberPageSchema, { search: search || undefined });
