import type { Request } from 'express';
import createError from 'http-errors';
import { z } from 'zod';

// The pattern that browsers use, plus a dot in the domain, whose lack is a common slip.
const address = z.email({ pattern: z.regexes.html5Email }).max(254).regex(/@.+\./);

/** A form field just as it was typed, to show it again. */
export function typedIn(request: Request, field: string): string | undefined {
  const value: unknown = request.body?.[field];
  return typeof value === 'string' ? value : undefined;
}

export function emailIn(request: Request): string {
  const email = plain(typedIn(request, 'email')).trim().toLowerCase();
  if (address.safeParse(email).success) return email;
  throw createError(400, 'Enter one address like name@example.com, with no spaces or accents.');
}

export function codeIn(request: Request): string {
  const code = plain(typedIn(request, 'code')).replace(/[\s\p{P}]/gu, '');
  if (/^\d{6}$/.test(code)) return code;
  throw createError(400, 'Enter the six digits from the email.');
}

/** Without the full-width forms that some keyboards type, or the invisible marks that come with a paste. */
function plain(text = ''): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}
