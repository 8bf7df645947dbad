import { dark, light } from '@/constants/palette';

import { CODE_MINUTES } from './codes';
import { toHtml } from './html';

const USE = `Type it on the sign-in page. It works once, for ${CODE_MINUTES} minutes.`;
const WARNING = 'Don’t share it. If you didn’t ask for it, you can ignore this email.';

// Many mail apps drop style sheets, so the light look is inline and only the dark one depends on this.
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
  body { background: ${dark.page} !important; color: ${dark.body} !important }
  .card { background: ${dark.card} !important }
  .code { background: ${dark.page} !important; color: ${dark.accentText} !important }
}`;

const styles = {
  body: {
    margin: 0,
    padding: '32px 20px',
    background: light.page,
    color: light.body,
    font: '16px/1.45 Figtree, -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  },
  column: { maxWidth: 440, margin: '0 auto' },
  brand: { margin: '0 0 12px', fontSize: 28, fontWeight: 700 },
  card: { padding: 20, borderRadius: 20, background: light.card },
  title: { margin: 0, fontSize: 18 },
  code: {
    margin: '14px 0',
    padding: 14,
    borderRadius: 12,
    background: light.inset,
    color: light.accentText,
    fontSize: 38,
    fontWeight: 800,
    letterSpacing: 6,
    textAlign: 'center',
  },
  use: { margin: 0 },
  warning: { margin: '16px 4px 0', fontSize: 13 },
} as const;

export function codeMail(code: string): { subject: string; text: string; html: string } {
  return {
    subject: `${code} is your Hookrow code`,
    text: `Your Hookrow sign-in code is ${code}\n\n${USE}\n\n${WARNING}\n`,
    html: toHtml(
      <html lang="en">
        <head>
          <meta charSet="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <title>Your Hookrow code</title>
          <style>{DARK_STYLES}</style>
        </head>
        <body style={styles.body}>
          <div role="main" style={styles.column}>
            <p style={styles.brand}>Hookrow</p>
            <div className="card" style={styles.card}>
              <h1 style={styles.title}>Your sign-in code</h1>
              <p className="code" style={styles.code}>
                {code}
              </p>
              <p style={styles.use}>{USE}</p>
            </div>
            <p style={styles.warning}>{WARNING}</p>
          </div>
        </body>
      </html>,
    ),
  };
}
