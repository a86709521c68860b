import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpSink } from '#dev/smtpSink.js';
import { createSmtpMailer } from '#src/adapters/smtpMailer.js';

const MAIL_FROM = 'no-reply@example.com';
const MESSAGE = {
  to: 'office@example.com',
  subject: 'パスワード',
  text: 'ABCD-EFGH',
  html: '<p>ABCD-EFGH</p>',
};

async function startRejectingServer(reply) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) =>
      stream.resume().on('end', () => callback(new Error(reply))),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return `smtp://127.0.0.1:${listener.address().port}`;
}

describe('createSmtpMailer', () => {
  it('delivers a message from the configured sender', async () => {
    const smtpSink = await startSmtpSink();
    onTestFinished(smtpSink.close);

    await createSmtpMailer({ SMTP_URL: smtpSink.url, MAIL_FROM }).sendMail(MESSAGE);

    expect(smtpSink.messages).toEqual([{ from: MAIL_FROM, ...MESSAGE }]);
  });

  it('reports a rejection without the reply, which may quote the mail', async () => {
    const mailer = createSmtpMailer({
      SMTP_URL: await startRejectingServer('Spam: ABCD-EFGH'),
      MAIL_FROM,
    });

    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow(/^SMTP delivery failed: EMESSAGE 450$/);
  });
});
