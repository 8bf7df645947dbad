import { EventEmitter } from 'node:events';
import type { ServerResponse } from 'node:http';

export interface HeldPulls {
  /** Ends when the account is released, the time is up or the caller hangs up. */
  hold(accountId: number, seconds: number, response: ServerResponse): Promise<void>;
  release(accountId: number): void;
  /** Ends every hold, and holds no more. */
  close(): void;
}

export function createHeldPulls(): HeldPulls {
  const releases = new EventEmitter().setMaxListeners(0);
  let isClosed = false;

  return {
    hold: (accountId, seconds, response) =>
      new Promise((resolve) => {
        if (isClosed) return resolve();
        const timer = setTimeout(end, seconds * 1000);
        releases.on(String(accountId), end);
        response.on('close', end);
        function end(): void {
          clearTimeout(timer);
          releases.off(String(accountId), end);
          resolve();
        }
      }),
    release: (accountId) => void releases.emit(String(accountId)),
    close() {
      isClosed = true;
      releases.eventNames().forEach((name) => releases.emit(name));
    },
  };
}
