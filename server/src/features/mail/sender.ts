import { HOUR_MS, MINUTE_MS } from '@flight-school/domain/time';
import type { Feature } from '../../http/api';
import { repeatWhileServing } from '../../http/jobs';
import type { Unit, View } from '../../services';
import { dropMail } from './queue';
import type { MailRow } from './tables';

const POLL_MS = 500;
const SMTP_TIMEOUT_MS = 10_000;

type DueMail = MailRow & { email: string };

function findDueMail({ db, now }: View): Promise<DueMail | undefined> {
  return db
    .selectFrom('mail')
    .leftJoin('users', 'users.id', 'mail.userId')
    .leftJoin('introBookings', 'introBookings.id', 'mail.introId')
    .selectAll('mail')
    .select(({ fn }) =>
      fn
        .coalesce('users.email', 'introBookings.contact')
        .$notNull()
        .as('email'),
    )
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
}

/** Putting off the next try both leases the message and schedules its retry. */
async function claimDueMail(unit: Unit): Promise<DueMail | undefined> {
  const { db, now } = unit;
  await db.deleteFrom('mail').where('expiresAt', '<=', now).execute();
  const mail = await findDueMail(unit);
  if (mail) {
    const retryAt = now + Math.min(MINUTE_MS * 2 ** mail.attempts, HOUR_MS);
    await db
      .updateTable('mail')
      .set({
        attempts: mail.attempts + 1,
        dueAt: Math.min(retryAt, mail.expiresAt),
      })
      .where('id', '=', mail.id)
      .execute();
  }
  return mail;
}

export const mailSender: Feature = async (api, services) => {
  const { SMTP_URL, MAIL_FROM } = services.settings;
  if (!SMTP_URL) {
    return;
  }
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  repeatWhileServing(api, POLL_MS, async () => {
    while (api.server.listening && (await findDueMail(await services.view()))) {
      const mail = await services.write(claimDueMail);
      if (mail) {
        const { id, email, subject, text } = mail;
        await transport.sendMail({ from: MAIL_FROM, to: email, subject, text });
        await services.write(unit => dropMail(unit, id));
      }
    }
  });
};
