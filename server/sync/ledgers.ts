import type { Database } from 'better-sqlite3';

import { pull, push, type Ledger } from '@/core/exchange';
import type { PullAnswer, PushAnswer } from '@/core/ports/sync';
import type { Entity } from '@/core/records';

import type { Account } from '../accounts';

export interface Ledgers {
  pull(account: Account, since: number): PullAnswer;
  /** One transaction, which is on the disk when this returns. */
  push(account: Account, batch: unknown[]): PushAnswer;
}

export function createLedgers(db: Database): Ledgers {
  const table = (name: string) => ({
    changes: `SELECT rev, body FROM ${name} WHERE account_id = :id AND rev > :since`,
    find: db
      .prepare<[number, string], string>(`SELECT body FROM ${name} WHERE account_id = ? AND id = ?`)
      .pluck(),
    write: db.prepare(
      `INSERT INTO ${name} (account_id, id, rev, body) VALUES (?, ?, ?, ?)
       ON CONFLICT (account_id, id) DO UPDATE SET rev = excluded.rev, body = excluded.body`,
    ),
  });
  const tables = {
    project: table('projects'),
    counter: table('counters'),
    tally: table('tallies'),
    step: table('steps'),
    marker: table('markers'),
    event: table('events'),
    conflict: table('conflicts'),
  } satisfies Record<Entity, unknown>;

  // SQLite merges the tables' rev indexes as it goes, so a page reads only its own rows.
  const everyTable = Object.values(tables).map(({ changes }) => changes);
  const changes = db.prepare<{ id: number; since: number }, { rev: number; body: string }>(
    `${everyTable.join(' UNION ALL ')} ORDER BY rev`,
  );
  const advance = db.prepare('UPDATE accounts SET last_rev = ? WHERE id = ?');

  const ledgerOf = ({ id, epoch, lastRev }: Account): Ledger => ({
    epoch,
    lastRev,
    find(entity, recordId) {
      const body = tables[entity].find.get(id, recordId);
      return body && JSON.parse(body);
    },
    *after(since) {
      for (const { rev, body } of changes.iterate({ id, since })) {
        yield { rev, record: JSON.parse(body), bytes: Buffer.byteLength(body) };
      }
    },
    write(revisions, newLastRev) {
      for (const { rev, record } of revisions) {
        tables[record.entity].write.run(id, record.id, rev, JSON.stringify(record));
      }
      advance.run(newLastRev, id);
    },
  });

  return {
    pull: (account, since) => pull(ledgerOf(account), since),
    push: db.transaction((account: Account, batch: unknown[]) => push(ledgerOf(account), batch, Date.now()))
      .immediate,
  };
}
