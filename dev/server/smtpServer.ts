import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

/** Starts an SMTP server on loopback. A mail is refused when `onMail` throws. */
export async function startSmtpServer(onMail: (mail: ReceivedMail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then(({ subject = '', text = '' }) =>
          onMail({ recipients, subject, text }),
        )
        .then(() => callback(), callback);
    },
  });
  const netServer = smtpServer.listen(0, '127.0.0.1');
  await once(netServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(netServer.address() as AddressInfo).port}`,
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
