import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

// Below the app's 15 s timeout, so that an agent sees why a reply failed.
const SMTP_TIMEOUT_MS = 10_000;

export type SendMail = (mail: {
  to: string;
  subject: string;
  text: string;
}) => Promise<void>;

export function createMailer(settings: Settings): SendMail {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({
      from: settings.mailFrom,
      to: { name: '', address: to },
      subject,
      text,
    });
  };
}
