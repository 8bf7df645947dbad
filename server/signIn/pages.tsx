import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { CODE_MINUTES } from './codes';

export interface Links {
  email: string;
  code: string;
}

interface FormProps {
  links: Links;
  email?: string;
  error?: string;
}

export function EmailPage({ links, email, error, hasCode }: FormProps & { hasCode: boolean }): ReactElement {
  return (
    <Page title="Sign in to sync">
      <p>Pick up on the right row on any of your devices. We’ll email you a six-digit code.</p>
      <form method="post" action={links.email} noValidate>
        <Field
          label="Email"
          name="email"
          type="email"
          autoComplete="email"
          defaultValue={email}
          error={error}
        />
        <button className="main">Send code</button>
      </form>
      {hasCode && (
        <div className="others">
          <a href={links.code}>I already have one</a>
        </div>
      )}
      <p className="caption">New here? This makes your account. Your address is used only to sign you in.</p>
    </Page>
  );
}

export function CodePage(props: FormProps & { code?: string; isResent: boolean }): ReactElement {
  const { links, email, error, code, isResent } = props;
  return (
    <Page title="Check your email">
      <p>
        We sent {isResent ? 'a new code' : 'a code'} to <strong>{email}</strong>. It works for {CODE_MINUTES}{' '}
        minutes{isResent && ', and replaces the last one'}.
      </p>
      <form method="post" action={links.code} noValidate>
        <Field
          label="Code"
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          defaultValue={code}
          error={error}
        />
        <button className="main">Sign in</button>
      </form>
      <form method="post" action={links.email} className="others">
        <input type="hidden" name="email" value={email} />
        <button>Send again</button>
        <a href={links.email}>Change address</a>
      </form>
      <p className="caption">Nothing yet? Look in your spam folder.</p>
    </Page>
  );
}

export function ProblemPage({ cause }: { cause: string }): ReactElement {
  return (
    <Page title="This link didn’t work">
      <p>Go back to Hookrow and choose Sign in again. Your projects are safe on your device.</p>
      <p className="well">{cause}</p>
    </Page>
  );
}

function Page({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Hookrow`}</title>
        <link rel="stylesheet" href="/auth/page.css" />
        <script src="/auth/page.js" defer />
      </head>
      <body>
        <main>
          <header>
            <img src="/auth/mark.svg" alt="" />
            Hookrow
          </header>
          <h1>{title}</h1>
          {children}
        </main>
      </body>
    </html>
  );
}

function Field({
  label,
  error,
  ...input
}: ComponentProps<'input'> & { label: string; error?: string }): ReactElement {
  return (
    <>
      <label htmlFor={input.name}>{label}</label>
      <input
        {...input}
        id={input.name}
        required
        autoFocus
        autoCapitalize="none"
        spellCheck={false}
        aria-invalid={error !== undefined}
        aria-describedby={error && 'error'}
      />
      {error && (
        <p id="error" role="alert">
          {error}
        </p>
      )}
    </>
  );
}
