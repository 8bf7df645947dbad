import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string | undefined;
}

interface Inbox {
  url: string;
  close(): Promise<void>;
}

/** A real SMTP server on a free loopback port, which passes nothing on. It refuses a mail if `onMail` throws. */
export async function startInbox(onMail: (mail: Mail) => void): Promise<Inbox> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then(({ subject = '', text = '', html }) =>
          onMail({ to, subject, text, html: html || '', code: /\b\d{6}\b/.exec(text)?.[0] }),
        )
        .then(() => done(), done);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
