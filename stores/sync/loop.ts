import type { Lifecycle, Network } from '@/core/ports/device';
import { SyncFailure } from '@/core/ports/sync';

import type { Ledger } from '../ledger';
import type { Vault } from '../storage/vault';
import type { Exchange } from './exchange';
import { hasSendable } from './queue';

const HOLD_SECONDS = 10;
const UNHELD_REST_MS = 5000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'error';

interface LoopParts {
  ledger: Ledger;
  vault: Vault;
  exchange: Exchange;
  lifecycle: Lifecycle;
  network: Network;
  /** The loop ends when this is aborted. */
  session: AbortSignal;
  onStatus(status: SyncStatus | 'refused'): void;
}

/** Pushes, pulls and waits, one round at a time. Gives a function that runs a round now and waits for it. */
export function startSyncLoop(parts: LoopParts): () => Promise<void> {
  const { ledger, vault, exchange, lifecycle, network, session, onStatus } = parts;
  let alarm = new AbortController();
  let waiters: (() => void)[] = [];
  let failure: SyncFailure['kind'] | null = null;
  let failures = 0;

  const wake = (): void => alarm.abort();
  const inForeground = (): boolean => lifecycle.phase() !== 'background';

  function sleep(ms?: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = ms === undefined ? undefined : setTimeout(wake, ms);
      alarm.signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
    });
  }

  async function attempt(calls: () => Promise<unknown>, cancelled?: AbortSignal): Promise<void> {
    try {
      await calls();
      failure = null;
      failures = 0;
    } catch (error) {
      if (cancelled?.aborted) return;
      failure = error instanceof SyncFailure ? error.kind : 'error';
      failures++;
    }
    if (!session.aborted) onStatus(failure ?? 'idle');
  }

  async function listen(signal: AbortSignal): Promise<void> {
    const askedAt = ledger.now();
    let hadNews = false;
    await attempt(async () => {
      hadNews = await exchange.pull({ wait: HOLD_SECONDS, signal });
    }, signal);
    if (failure || signal.aborted) return;
    // A write that got through on a retry has announced nothing.
    if (hasSendable(ledger)) wake();
    // A server that will not hold the call must not be asked in a tight loop.
    else if (!hadNews && ledger.now() - askedAt < FIRST_RETRY_MS) await sleep(UNHELD_REST_MS);
  }

  async function waitForWork({ signal } = alarm): Promise<void> {
    while (!signal.aborted) {
      if (!inForeground()) await sleep();
      else if (failure) await sleep(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)));
      else await listen(signal);
    }
  }

  async function run(): Promise<void> {
    while (!session.aborted) {
      const served = waiters;
      waiters = [];
      alarm = new AbortController();
      // A retry keeps saying "Offline" until it knows better.
      if (!failure || served.length > 0) onStatus('syncing');
      await attempt(() => exchange.push().then(() => exchange.pull()));
      served.forEach((done) => done());
      await waitForWork();
    }
    waiters.forEach((done) => done());
  }

  const subscriptions = [
    network.onReconnect(wake),
    lifecycle.onPhase((phase) => phase === 'active' && wake()),
    ledger.onChange(async () => {
      await vault.settled();
      // A server that is failing is left in peace until its retry is due.
      if (failure !== 'error' && hasSendable(ledger)) wake();
    }),
  ];
  session.addEventListener('abort', () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    wake();
  });
  void run();

  return () =>
    new Promise((done) => {
      waiters.push(done);
      wake();
    });
}
