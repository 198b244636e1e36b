import {
  findIntroTimeProblem,
  INTRO_HOLD_MS,
  introSpan,
  MAX_OPEN_REQUESTS,
  REF_CODE_ALPHABET,
  REF_CODE_LENGTH,
  type IntroReference,
  type IntroRequest,
} from '@flight-school/domain/intro';
import { customAlphabet } from 'nanoid';
import { newId } from '../../db/ids';
import {
  brokenRule,
  forbidden,
  invalid,
  Refusal,
  refuseIf,
} from '../../refusal';
import type { Services, Unit, View } from '../../services';
import { linkIntroLead } from '../crm/leads';
import { normaliseContact } from '../people/contact';
import { cancelIntro, findIntro, getIntro } from './bookings';
import { guestNeeds, takeSlot } from './slots';
import type { IntroBookingRow } from './tables';
import { countAttempt, refuseWhenOverLimit } from './throttle';

const drawRefCode = customAlphabet(REF_CODE_ALPHABET, REF_CODE_LENGTH);

async function newRefCode(view: View): Promise<string> {
  const code = drawRefCode();
  return (await findIntro(view, 'refCode', code)) ? newRefCode(view) : code;
}

function keyOf({ school }: View, contact: string): string {
  const key = normaliseContact(contact, school.country);
  if (key === null) {
    throw invalid('contact: Give an e-mail address or a phone number');
  }
  return key;
}

async function requireFewOpen(view: View, contactKey: string): Promise<void> {
  const open = await view.db
    .selectFrom('introBookings')
    .select('id')
    .where('contactKey', '=', contactKey)
    .where('status', '=', 'requested')
    .where('start', '>', view.now)
    .execute();
  if (open.length >= MAX_OPEN_REQUESTS) {
    throw brokenRule(
      'too_many_open',
      'This contact already has two requests waiting for the school',
    );
  }
}

export async function requestIntro(
  unit: Unit,
  { name, contact, weightKg, start, locale = 'en' }: IntroRequest,
): Promise<IntroBookingRow> {
  const contactKey = keyOf(unit, contact);
  const span = introSpan(Date.parse(start), unit.school.introMin);
  refuseIf(findIntroTimeProblem(span, unit.school, unit.now));
  await requireFewOpen(unit, contactKey);

  const hold = { id: newId(), expiresAt: unit.now + INTRO_HOLD_MS };
  const row: IntroBookingRow = {
    ...{ id: hold.id, name, contact, contactKey, locale, weightKg, ...span },
    aircraftId: await takeSlot(unit, hold, span, await guestNeeds(unit)),
    instructorId: null,
    refCode: await newRefCode(unit),
    status: 'requested',
    cancelledBy: null,
    leadId: await linkIntroLead(unit, { name, contact }),
    createdAt: unit.now,
  };
  await unit.db.insertInto('introBookings').values(row).execute();
  return row;
}

/** A wrong code and a wrong contact get the same answer, and both count against the address. */
export async function identifyGuest(
  services: Services,
  { refCode, contact }: IntroReference,
  address: string,
): Promise<IntroBookingRow> {
  // A miss is refused after the write, since a refusal inside it would undo the count.
  const match = await services.write(async unit => {
    await refuseWhenOverLimit(unit, 'wrong_guess', address);
    const key = keyOf(unit, contact);
    const row = await findIntro(unit, 'refCode', refCode);
    if (row && keyOf(unit, row.contact) === key) {
      return row;
    }
    await countAttempt(unit, 'wrong_guess', address);
    return undefined;
  });
  if (!match) {
    throw new Refusal(404, {
      code: 'no_such_request',
      message: 'No request has this code and contact',
    });
  }
  return match;
}

export async function cancelAsGuest(
  unit: Unit,
  id: string,
): Promise<IntroBookingRow> {
  const row = await getIntro(unit, id);
  if (row.status === 'confirmed' && row.start <= unit.now) {
    throw forbidden('This flight has already started', 'intro_started');
  }
  return cancelIntro(unit, row, 'guest');
}
