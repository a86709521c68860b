import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

/** Creates a mailer whose `sendMail({ to, subject, text, html })` delivers over SMTP. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );

  return {
    async sendMail(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        // A server's rejection can quote the mail, so its text stays out of logs and job rows.
        const reason = error.response ? `${error.code} ${error.responseCode}` : error.message;
        throw new Error(`SMTP delivery failed: ${reason}`);
      }
    },
  };
}
