import type { Actor } from '@flight-school/domain/people';
import type {
  Adjustment,
  HourPackage,
  NewPackage,
} from '@flight-school/domain/wallet';
import { newId } from '../../db/ids';
import { brokenRule, found, Refusal } from '../../refusal';
import { todayOf, type Unit, type View } from '../../services';
import { getAccount } from '../people/users';
import { listPackages, toPackage } from './funds';
import { post, settleDebt, type Account } from './ledger';

async function getPackage({ db }: View, id: string): Promise<HourPackage> {
  const row = await db
    .selectFrom('packages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return toPackage(found(row, 'package'));
}

async function settleAndRead(
  unit: Unit,
  account: Account,
  id: string,
): Promise<HourPackage> {
  await settleDebt(unit, account);
  return getPackage(unit, id);
}

export async function addPackage(
  unit: Unit,
  actor: Actor,
  input: NewPackage,
): Promise<HourPackage> {
  const { id: userId } = await getAccount(unit, input.userId);
  const today = todayOf(unit);
  const purchasedAt = input.purchasedAt ?? today;
  const expiresOn = input.expiresOn ?? null;
  if (purchasedAt > today) {
    throw brokenRule('bought_in_future', 'The purchase date is in the future');
  }
  if (expiresOn !== null && expiresOn < purchasedAt) {
    throw brokenRule(
      'expires_before_purchase',
      'The package would expire before it was bought',
    );
  }

  const id = newId();
  await unit.db
    .insertInto('packages')
    .values({
      id,
      userId,
      position: (await listPackages(unit, userId)).length,
      purchasedMin: input.purchasedMin,
      adjustedMin: 0,
      remainingMin: 0,
      purchasedAt,
      expiresOn,
    })
    .execute();
  const account = { userId, byId: actor.id };
  await post(unit, account, {
    kind: 'purchase',
    packageId: id,
    deltaMin: input.purchasedMin,
  });
  return settleAndRead(unit, account, id);
}

export async function extendPackage(
  unit: Unit,
  actor: Actor,
  id: string,
  expiresOn: string | null,
): Promise<HourPackage> {
  const { userId, expiresOn: current } = await getPackage(unit, id);
  if (expiresOn !== null && (current === null || expiresOn < current)) {
    throw brokenRule('expiry_shortened', 'An expiry can only be moved later');
  }
  await unit.db
    .updateTable('packages')
    .set({ expiresOn })
    .where('id', '=', id)
    .execute();
  return settleAndRead(unit, { userId, byId: actor.id }, id);
}

export async function adjustPackage(
  unit: Unit,
  actor: Actor,
  id: string,
  { deltaMin, reason }: Adjustment,
): Promise<HourPackage> {
  const { userId, remainingMin } = await getPackage(unit, id);
  if (remainingMin + deltaMin < 0) {
    throw new Refusal(422, {
      code: 'package_overdrawn',
      message: `Only ${remainingMin} min remain in this package`,
      remainingMin,
    });
  }
  const account = { userId, byId: actor.id };
  await post(unit, account, {
    kind: 'adjustment',
    packageId: id,
    deltaMin,
    note: reason,
  });
  return settleAndRead(unit, account, id);
}
