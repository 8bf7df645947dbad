import { createHash, randomBytes } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** How secrets are stored. It is also PKCE's S256, which turns a verifier into its challenge. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
