import type { Request } from 'express';
import createError from 'http-errors';
import type { z } from 'zod';

import { reasonFor } from '@/core/screening';

import type { Account, Accounts } from './accounts';

export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const { data, error } = schema.safeParse(input);
  if (error) throw createError(400, reasonFor(error.issues));
  return data;
}

export function parseJson<T>(schema: z.ZodType<T>, request: Request): T {
  if (!request.is('json')) throw createError(415, 'Send a body with Content-Type: application/json.');
  return parse(schema, request.body);
}

export function tokenOf(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

/** Ask again after any wait: the session may have ended meanwhile. */
export function accountOf(request: Request, accounts: Accounts): Account {
  const account = accounts.find(tokenOf(request));
  if (account) return account;
  throw createError(401, 'The session token is missing or has ended. Sign in again.', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
}
