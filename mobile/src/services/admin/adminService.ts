import {
  aircraftSchema,
  type Aircraft,
  type AircraftChanges,
  type NewAircraft,
} from '@flight-school/domain/aircraft';
import { issuedCodeSchema, type IssuedCode } from '@flight-school/domain/auth';
import { pageOf, type Page } from '@flight-school/domain/fields';
import {
  userSchema,
  type NewUser,
  type Role,
  type User,
  type UserChanges,
} from '@flight-school/domain/people';
import {
  schoolSchema,
  type School,
  type SchoolSettings,
} from '@flight-school/domain/school';
import { z } from 'zod';
import { act, get, patch, post, type Call } from '../api';

const peopleSchema = pageOf(userSchema);
const fleetSchema = pageOf(aircraftSchema);
const zonesSchema = pageOf(z.string());

export const listPeople = (
  search = '',
  role: Role | null = null,
): Call<Page<User>> =>
  get('/staff/users', peopleSchema, { search: search || undefined, role });

export const readPerson = (id: string): Call<User> =>
  get(`/staff/users/${id}`, userSchema);

export const addPerson = (person: NewUser): Call<User> =>
  post('/staff/users', userSchema, person);

export const changePerson = (id: string, changes: UserChanges): Call<User> =>
  patch(`/staff/users/${id}`, userSchema, changes);

export const issueCode = (id: string): Call<IssuedCode> =>
  act(`/staff/users/${id}/code`, issuedCodeSchema);

export const listFleet = (): Call<Page<Aircraft>> =>
  get('/staff/aircraft', fleetSchema);

export const addAircraft = (aircraft: NewAircraft): Call<Aircraft> =>
  post('/staff/aircraft', aircraftSchema, aircraft);

export const changeAircraft = (
  id: string,
  changes: AircraftChanges,
): Call<Aircraft> => patch(`/staff/aircraft/${id}`, aircraftSchema, changes);

export const listTimeZones = (): Call<Page<string>> =>
  get('/staff/time-zones', zonesSchema);

export const changeSchool = (changes: Partial<SchoolSettings>): Call<School> =>
  patch('/staff/school', schoolSchema, changes);
