import {
  newUserSchema,
  roleSchema,
  type Actor,
} from '@flight-school/domain/people';
import { minuteToClock } from '@flight-school/domain/time';
import { MAX_PACKAGE_MIN } from '@flight-school/domain/wallet';
import { z } from 'zod';
import { Refusal } from '../../refusal';
import type { Unit, View } from '../../services';
import { changeUser } from '../people/changeUser';
import { createUser, findUserByEmail } from '../people/users';
import { listPackages } from '../wallet/funds';
import { addPackage } from '../wallet/packages';
import { effectOn } from './effect';
import type { ImportKind, Numbered, Report } from './importFile';
import { hoursCell, lineCell } from './values';

const schema = z.object({
  name: lineCell(newUserSchema.shape.name),
  email: newUserSchema.shape.email,
  role: z.string().toLowerCase().pipe(roleSchema),
  phone: newUserSchema.shape.phone.refine(
    phone => !/^[\d.,]+E\+\d+$/i.test(phone ?? ''),
    'has lost digits to a number format. Format the column as text and type it again',
  ),
  hours: hoursCell.pipe(z.number().max(MAX_PACKAGE_MIN)).default(0),
});
type MemberRow = Numbered<z.infer<typeof schema>>;

/** The ledger names who made each entry, and a command has nobody signed in. */
function firstStaffMember({ db }: View): Promise<Actor> {
  return db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('role', '=', 'staff')
    .orderBy('active', 'desc')
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
}

async function savePerson(
  unit: Unit,
  { name, email, role, phone }: MemberRow,
  report: Report,
): Promise<string> {
  const stored = await findUserByEmail(unit, email);
  const fields = { name, email, role, phone: phone ?? stored?.phone ?? null };
  const effect = effectOn(stored, fields);
  const { id } = stored ?? (await createUser(unit, fields));
  if (effect === 'updated') {
    await changeUser(unit, id, fields);
  }
  report.count(effect);
  return id;
}

/** Only a wallet that never had a package is credited, so none is credited twice. */
async function openWallet(
  unit: Unit,
  actor: Actor,
  userId: string,
  { line, email, hours: minutes }: MemberRow,
  report: Report,
): Promise<number> {
  const packages = await listPackages(unit, userId);
  if (packages.length === 0) {
    await addPackage(unit, actor, { userId, purchasedMin: minutes });
    return minutes;
  }
  if (!packages.some(({ purchasedMin }) => purchasedMin === minutes)) {
    report.notes.push(
      `Line ${line}: ${minuteToClock(minutes)} h was not credited, because ${email} already has a package. Adjust that wallet in the app.`,
    );
  }
  return 0;
}

export const members: ImportKind<z.infer<typeof schema>> = {
  schema,
  durations: ['hours'],
  identify: row => row.email,
  identityName: 'e-mail address',
  async save(unit, rows, report) {
    const actor = await firstStaffMember(unit);
    // New staff go first, so that one file can also retire the last of the old.
    const isStaff = (row: MemberRow): number => Number(row.role === 'staff');
    let creditedMin = 0;
    for (const row of rows.toSorted((a, b) => isStaff(b) - isStaff(a))) {
      try {
        const userId = await savePerson(unit, row, report);
        if (row.hours > 0) {
          creditedMin += await openWallet(unit, actor, userId, row, report);
        }
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        report.problems.push({ line: row.line, message: error.message });
      }
    }
    report.notes.push(`Opening hours credited: ${minuteToClock(creditedMin)}.`);
  },
};
