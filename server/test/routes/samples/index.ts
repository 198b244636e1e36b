import { accountSamples } from './accounts';
import { bookingSamples } from './booking';
import { dailySamples } from './daily';
import { hoursSamples } from './hours';
import { officeSamples } from './office';
import { studySamples } from './study';

/**
 * Every route, by area. The rights come from the school's rules, not from `x-access`.
 *
 * - `who` may call it, on a record of their own where the route has records.
 * - `others` may call it on a record of another student, whose instructor is `teacher`.
 * - `shared` says instead that the record in the path belongs to no member.
 * - `make(stage, member)` prepares fresh records of `member`, and returns a valid
 *   request: `{ params, query, body, file, headers, token }`.
 * - `status` is that of success, where it is not 200.
 * - `variants` are queries that each make a list do different work.
 * - `undo(stage, reply, caller)` takes back a success that would hinder other samples.
 */
export const AREAS = {
  accounts: accountSamples,
  booking: bookingSamples,
  hours: hoursSamples,
  daily: dailySamples,
  study: studySamples,
  office: officeSamples,
};

export const SAMPLES = Object.assign({}, ...Object.values(AREAS));
