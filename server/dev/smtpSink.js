import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that keeps each mail in `messages` and delivers none. */
export async function startSmtpSink(onMessage = () => {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then(({ from, to, subject, text, html }) => {
        const message = { from: from.text, to: to.text, subject, text, html };
        messages.push(message);
        onMessage(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
