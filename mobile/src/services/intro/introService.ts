import { doneSchema, pageOf, type Page } from '@flight-school/domain/fields';
import {
  assignedIntroSchema,
  introBookingSchema,
  introSlotsSchema,
  staffIntroBookingSchema,
  type AssignedIntro,
  type IntroBooking,
  type IntroPlan,
  type IntroReference,
  type IntroRequest,
  type IntroSlotQuery,
  type IntroSlots,
  type StaffIntroBooking,
} from '@flight-school/domain/intro';
import { act, del, get, post, type Call } from '../api';

const STAFF = '/staff/intro-bookings';
const staffPageSchema = pageOf(staffIntroBookingSchema);

export const readIntroSlots = (date: string): Call<IntroSlots> =>
  get('/intro/slots', introSlotsSchema, { date });

export const requestIntro = (request: IntroRequest): Call<IntroBooking> =>
  post('/intro/bookings', introBookingSchema, request);

export const lookUpIntro = (reference: IntroReference): Call<IntroBooking> =>
  act('/intro/bookings/look-up', introBookingSchema, reference);

export const cancelIntro = (reference: IntroReference): Call<IntroBooking> =>
  act('/intro/bookings/cancel', introBookingSchema, reference);

export const listAssignedIntros = (): Call<Page<AssignedIntro>> =>
  get('/intro/assigned', pageOf(assignedIntroSchema));

export const eraseIntro = (id: string): Call<unknown> =>
  del(`${STAFF}/${id}`, doneSchema);

export const listIntros = (): Call<Page<StaffIntroBooking>> =>
  get(STAFF, staffPageSchema);

export const readIntro = (id: string): Call<StaffIntroBooking> =>
  get(`${STAFF}/${encodeURIComponent(id)}`, staffIntroBookingSchema);

export const readSlotsFor = (
  id: string,
  query: IntroSlotQuery,
): Call<IntroSlots> => get(`${STAFF}/${id}/slots`, introSlotsSchema, query);

export const decideIntro = (
  id: string,
  verb: 'confirm' | 'move' | 'decline' | 'flown',
  plan?: IntroPlan,
): Call<StaffIntroBooking> =>
  act(`${STAFF}/${id}/${verb}`, staffIntroBookingSchema, plan);
