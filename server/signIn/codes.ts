import type { Database } from 'better-sqlite3';
import { randomInt } from 'node:crypto';

import { randomToken, sha256 } from '../secrets';

export const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const GRANT_MINUTES = 5;
// An expired code is kept for a while, so that its page can still offer to send another.
const KEEP_EXPIRED_MINUTES = 60;

interface Mailed {
  email: string;
  codeHash: string;
  triesLeft: number;
  expiresAt: number;
}

interface Grant {
  email: string;
  challenge: string;
  redirectUri: string;
  expiresAt: number;
}

export type Verdict = { is: 'right'; grant: string } | { is: 'wrong'; triesLeft: number } | { is: 'expired' };

/** The two single-use secrets of a sign-in, which is known throughout by its PKCE challenge. */
export interface Codes {
  /** Replaces any code that this sign-in was sent before. */
  keep(challenge: string, email: string, code: string): void;
  sentTo(challenge: string): string | undefined;
  /** Trades the mailed code for a grant. */
  check(challenge: string, code: string, redirectUri: string): Verdict;
  /** The address that a grant proves. Any try uses the grant up. */
  redeem(grant: string, verifier: string, redirectUri: string): string | undefined;
}

export function randomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function createCodes(db: Database): Codes {
  const addCode = db.prepare(
    'REPLACE INTO mailed_codes (challenge_hash, email, code_hash, tries_left, expires_at) VALUES (?, ?, ?, ?, ?)',
  );
  const findCode = db.prepare<[string], Mailed>(
    `SELECT email, code_hash AS codeHash, tries_left AS triesLeft, expires_at AS expiresAt
     FROM mailed_codes WHERE challenge_hash = ?`,
  );
  const spendTry = db.prepare('UPDATE mailed_codes SET tries_left = tries_left - 1 WHERE challenge_hash = ?');
  const removeCode = db.prepare('DELETE FROM mailed_codes WHERE challenge_hash = ?');
  const addGrant = db.prepare(
    'INSERT INTO grants (code_hash, email, challenge, redirect_uri, expires_at) VALUES (?, ?, ?, ?, ?)',
  );
  const takeGrant = db.prepare<[string], Grant>(
    `DELETE FROM grants WHERE code_hash = ?
     RETURNING email, challenge, redirect_uri AS redirectUri, expires_at AS expiresAt`,
  );
  const sweeps = ['mailed_codes', 'grants'].map((table) =>
    db.prepare(`DELETE FROM ${table} WHERE expires_at < ?`),
  );

  return {
    keep: db.transaction((challenge: string, email: string, code: string) => {
      sweeps.forEach((sweep) => sweep.run(inMinutes(-KEEP_EXPIRED_MINUTES)));
      addCode.run(sha256(challenge), email, hashCode(challenge, code), CODE_TRIES, inMinutes(CODE_MINUTES));
    }),

    sentTo: (challenge) => findCode.get(sha256(challenge))?.email,

    check: db.transaction((challenge: string, code: string, redirectUri: string): Verdict => {
      const key = sha256(challenge);
      const mailed = findCode.get(key);
      if (!mailed || mailed.expiresAt <= Date.now()) return { is: 'expired' };
      if (mailed.triesLeft === 0) return { is: 'wrong', triesLeft: 0 };
      if (mailed.codeHash !== hashCode(challenge, code)) {
        spendTry.run(key);
        return { is: 'wrong', triesLeft: mailed.triesLeft - 1 };
      }
      const grant = randomToken();
      removeCode.run(key);
      addGrant.run(sha256(grant), mailed.email, challenge, redirectUri, inMinutes(GRANT_MINUTES));
      return { is: 'right', grant };
    }),

    redeem(code, verifier, redirectUri) {
      const grant = takeGrant.get(sha256(code));
      const isGood =
        grant?.challenge === sha256(verifier) &&
        grant.redirectUri === redirectUri &&
        grant.expiresAt > Date.now();
      return isGood ? grant.email : undefined;
    },
  };
}

// Six digits are quickly tried against a plain hash. The challenge, stored only as a hash itself, prevents that.
function hashCode(challenge: string, code: string): string {
  return sha256(`${challenge}:${code}`);
}

function inMinutes(minutes: number): number {
  return Date.now() + minutes * 60_000;
}
