import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import { SyncFailure, type PullAnswer, type PushAnswer, type SyncServer } from '@/core/ports/sync';

const TIMEOUT_MS = 15_000;

/**
 * One call to the server, which rejects only with a SyncFailure. A Wi-Fi login page answers 200 to anything,
 * so `isOurs` must recognise the answer before it counts.
 */
export async function callServer<T>(
  request: AxiosRequestConfig,
  isOurs: (answer: Partial<T>) => boolean,
): Promise<T> {
  const { data } = await axios<T>({ ...request, timeout: TIMEOUT_MS }).catch((error: unknown) => {
    // An answer that breaks off halfway still has its 200, and is a lost connection like any other.
    const status = (isAxiosError(error) && error.response?.status) || 0;
    throw new SyncFailure(status === 401 ? 'refused' : status >= 300 ? 'error' : 'offline');
  });
  if (!data || !isOurs(data)) throw new SyncFailure('error');
  return data;
}

export function createSyncServer(serverUrl: string, token: string): SyncServer {
  const session = { baseURL: serverUrl, headers: { Authorization: `Bearer ${token}` } };

  async function remove(url: string): Promise<void> {
    await callServer<{ deleted: true }>(
      { ...session, method: 'DELETE', url },
      ({ deleted }) => deleted === true,
    );
  }

  return {
    pull: (since, { wait, signal } = {}) =>
      callServer<PullAnswer>(
        { ...session, url: '/sync', params: { since, wait }, signal },
        ({ epoch, records, cursor }) =>
          typeof epoch === 'string' && Array.isArray(records) && typeof cursor === 'number',
      ),
    push: (records) =>
      callServer<PushAnswer>(
        { ...session, method: 'POST', url: '/sync/push', data: { records } },
        ({ epoch, rejected }) => typeof epoch === 'string' && Array.isArray(rejected),
      ),
    signOut: () => remove('/auth/session'),
    deleteAccount: () => remove('/auth/account'),
  };
}
