import type { Problem } from '@flight-school/domain/problem';
import { t } from 'i18next';
import { v4 as uuid } from 'uuid';
import { memberKey, storage } from '../platform/storage';
import { askToConfirm } from '../store/confirmation';
import { useSession } from '../store/session';
import { send, type Call } from './api';
import { isRefusal, problemOf } from './ApiError';

interface Attempt {
  key: string;
  /** The body, or for an addition the name under which the device keeps the key. */
  subject: string;
}

/** One form's or button's attempts that may or may not have taken effect, by path. */
export type Unsettled = Map<string, Attempt>;

const earlierReplies = new WeakSet<object>();

/** True for the record of an earlier attempt, which the user chose not to add again. */
export const wasSavedEarlier = (reply: unknown): boolean =>
  earlierReplies.has(reply as object);

/** Sets a value or a state. Only an unchanged retry has the same key. */
async function change<Reply>(
  call: Call<Reply>,
  unsettled: Unsettled,
): Promise<Reply> {
  const subject = JSON.stringify([call.method, call.data]);
  const last = unsettled.get(call.url);
  const key = last?.subject === subject ? last.key : uuid();
  unsettled.set(call.url, { key, subject });
  const reply = await send(call, { idempotencyKey: key });
  unsettled.clear();
  return reply;
}

/** A sale to one member does not settle an unanswered sale to another. */
function storedNameOf({ url, data }: Call<unknown>): string {
  const { userId = '' } = data as { userId?: string };
  const owner = useSession.getState().user?.id ?? 'guest';
  return memberKey(owner, `unanswered${url}/${userId}`);
}

const wantsAnother = (savedAt: unknown, isSame: boolean): Promise<boolean> =>
  askToConfirm({
    title: t('common.repeat.title'),
    message: t(`common.repeat.${isSame ? 'same' : 'different'}`, { savedAt }),
    confirmLabel: t('common.repeat.add'),
    cancelLabel: t('common.repeat.skip'),
    icon: 'content-duplicate',
  });

/**
 * Adds a record. The key stays on the device until an answer comes, and the next addition
 * goes under it, even if changed or typed again after a restart. The server therefore
 * knows when the unanswered one went through, and the user is asked before a second is made.
 */
async function add<Reply>(
  call: Call<Reply>,
  unsettled: Unsettled,
): Promise<Reply> {
  const name = storedNameOf(call);
  const own = unsettled.get(call.url);
  const earlierKey = own?.key ?? (await storage.getItem(name));
  const key = earlierKey ?? uuid();
  if (!earlierKey) {
    unsettled.set(call.url, { key, subject: name });
  }
  async function settle(): Promise<void> {
    unsettled.delete(call.url);
    await storage.removeMany([name, own?.subject ?? name]).catch(console.warn);
  }

  await storage.setItem(name, key);
  try {
    const reply = await send(call, {
      idempotencyKey: key,
      // In another form, the same details may be meant as a second record.
      refuseReplay: Boolean(earlierKey) && !own,
    });
    await settle();
    return reply;
  } catch (error) {
    const { code, savedAt }: Partial<Problem> = problemOf(error) ?? {};
    const isSame = code === 'already_saved';
    if (isSame || code === 'key_reused') {
      const isWanted = await wantsAnother(savedAt, isSame);
      if (isSame && !isWanted) {
        const first = await send(call, { idempotencyKey: key });
        earlierReplies.add(first as object);
        await settle();
        return first;
      }
      await settle();
      if (isWanted) {
        return add(call, unsettled);
      }
    } else if (code === 'reply_erased' || (isRefusal(error) && !earlierKey)) {
      // Any other refusal of a retry says nothing of the attempt before it.
      await settle();
    }
    throw error;
  }
}

/** Sends a write so that it takes effect once, however often it is tried. */
export const writeOnce = <Reply>(
  call: Call<Reply>,
  unsettled: Unsettled,
): Promise<Reply> => (call.adds ? add : change)(call, unsettled);
