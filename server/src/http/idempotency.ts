import { DAY_MS, HOUR_MS, toIso } from '@flight-school/domain/time';
import type { FastifyRequest } from 'fastify';
import { inserter, lookup } from '../db/gather';
import { digest } from '../digest';
import { requireStillSignedIn } from '../features/auth/sessions';
import { brokenRule, invalid, Refusal } from '../refusal';
import type { Services, Unit } from '../services';
import { tokenOf } from './access';
import type { Api } from './api';
import { repeatWhileServing } from './jobs';

const KEPT_MS = 7 * DAY_MS;
const MAX_KEY_LENGTH = 255;

/** What is left of a reply that told of a member since deleted. */
export const ERASED_REPLY = '';

const findReply = lookup((db, id) =>
  db.selectFrom('storedReplies').selectAll().where('id', '=', id),
);
const storeReply = inserter('storedReplies');

async function writeOnce<Result>(
  unit: Unit,
  request: FastifyRequest,
  key: string,
  work: (unit: Unit) => Promise<Result>,
): Promise<Result> {
  const userId = request.caller?.id ?? null;
  const id = digest(JSON.stringify([userId, request.method, request.url, key]));
  // The key, which is never stored, salts bodies that hold a password.
  const fingerprint = digest(JSON.stringify([key, request.body]));

  const [stored] = await findReply(unit.db, id);
  if (stored) {
    const savedAt = toIso(stored.createdAt);
    const refusal = (code: string, message: string): Refusal =>
      new Refusal(422, { code, message, savedAt });
    if (stored.fingerprint !== fingerprint) {
      throw refusal(
        'key_reused',
        'This Idempotency-Key was used for a different request',
      );
    }
    if (stored.reply === ERASED_REPLY) {
      throw brokenRule(
        'reply_erased',
        'This was already done. Its answer went with a deleted account',
      );
    }
    if (request.headers['idempotency-replay'] === 'refuse') {
      throw refusal('already_saved', 'This request has been carried out');
    }
    return JSON.parse(stored.reply) as Result;
  }
  const result = await work(unit);
  await storeReply(unit.db, {
    id,
    userId,
    fingerprint,
    reply: JSON.stringify(result ?? null),
    createdAt: unit.now,
  });
  return result;
}

/** Gives requests their `write`. */
export function enableWrites(api: Api, services: Services): void {
  api.decorateRequest('write', async function <
    Result,
  >(this: FastifyRequest, work: (unit: Unit) => Promise<Result>, subject?: string) {
    const key = String(this.headers['idempotency-key'] ?? '');
    if (key.length > MAX_KEY_LENGTH) {
      throw invalid(`Idempotency-Key: At most ${MAX_KEY_LENGTH} characters`);
    }
    return services.write(async unit => {
      // Rights may have been taken away while the body was on its way.
      if (this.caller) {
        await requireStillSignedIn(unit, tokenOf(this), this.caller);
      }
      return key ? writeOnce(unit, this, key, work) : work(unit);
    }, subject);
  });

  repeatWhileServing(api, HOUR_MS, () =>
    services.write(({ db, now }) =>
      db
        .deleteFrom('storedReplies')
        .where('createdAt', '<', now - KEPT_MS)
        .execute(),
    ),
  );
}
