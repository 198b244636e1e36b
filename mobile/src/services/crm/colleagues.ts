import { pageOf, type Page } from '@flight-school/domain/fields';
import { memberSchema, type Member } from '@flight-school/domain/people';
import { get, type Call } from '../api';

const colleaguesSchema = pageOf(memberSchema);

export const listColleagues = (): Call<Page<Member>> =>
  get('/staff/users', colleaguesSchema, { role: 'staff', limit: 500 });
