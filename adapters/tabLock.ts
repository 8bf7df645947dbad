import type { TabLock } from '@/core/ports/device';

const LOCK = 'hookrow';

export function createTabLock(): TabLock {
  const waiting = new AbortController();
  let granted: () => void;

  const holdForever = (): Promise<never> => new Promise(() => granted());
  // Another tab took over. Starting again makes this one wait its turn, and then read storage afresh.
  const standDown = (): void => location.reload();

  return {
    acquire: (onBusy) =>
      new Promise((resolve) => {
        granted = resolve;
        navigator.locks
          .request(LOCK, { ifAvailable: true }, (lock) => {
            if (lock) return holdForever();
            onBusy();
            return navigator.locks.request(LOCK, { signal: waiting.signal }, holdForever);
          })
          .catch(() => waiting.signal.aborted || standDown());
      }),
    takeOver() {
      waiting.abort();
      navigator.locks.request(LOCK, { steal: true }, holdForever).catch(standDown);
    },
  };
}
