import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. While `down` is set it turns messages away for later. */
export async function startMailbox() {
  const mailbox = { letters: [], down: false, turnedAway: 0 };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { subject, text, from } = await simpleParser(stream);
      if (mailbox.down) {
        mailbox.turnedAway += 1;
        return done(
          Object.assign(new Error('Try later'), { responseCode: 451 }),
        );
      }
      mailbox.letters.push({
        to: envelope.rcptTo.map(({ address }) => address),
        from: from?.text,
        subject,
        text,
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(mailbox, {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'office@school.example',
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
}
