import {
  availabilitySchema,
  availableStudentSchema,
  type Availability,
  type AvailableStudent,
  type NewAvailability,
} from '@flight-school/domain/availability';
import { pageOf, type Page } from '@flight-school/domain/fields';
import { del, get, post, type Call } from '../api';

const rangePageSchema = pageOf(availabilitySchema);
const studentPageSchema = pageOf(availableStudentSchema);

export const listOwnRanges = (): Call<Page<Availability>> =>
  get('/availability', rangePageSchema);

export const addRange = (range: NewAvailability): Call<Availability> =>
  post('/availability', availabilitySchema, range);

export const deleteRange = (id: string): Call<Availability> =>
  del(`/availability/${id}`, availabilitySchema);

export const listAvailableStudents = (
  date: string,
): Call<Page<AvailableStudent>> =>
  get('/availability/students', studentPageSchema, { date });
