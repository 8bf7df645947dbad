import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import { isLoopback, type Settings } from '../settings';
import { codeMail } from './codeMail';

// Nodemailer would wait for minutes, with a person looking at the page.
const TIMEOUT_MS = 10_000;

export interface Mailer {
  /** Whether the mail server took the mail. */
  sendCode(to: string, code: string): Promise<boolean>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, log: Logger): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback(SMTP_URL) && new URL(SMTP_URL).searchParams.get('requireTLS') !== 'false',
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    sendCode: (to, code) =>
      transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, ...codeMail(code) }).then(
        () => true,
        // The error's message quotes the address, so it stays out of the log.
        ({ code: cause, responseCode }: { code?: string; responseCode?: number }) => {
          log.error({ cause, responseCode }, 'mail was not sent; check SMTP_URL and MAIL_FROM');
          return false;
        },
      ),
  };
}
