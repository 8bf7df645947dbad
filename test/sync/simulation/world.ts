import { SyncFailure } from '@/core/ports/sync';
import { isVersioned, projectIdOf } from '@/core/versions';
import { createMemoryServer } from '@/dev/sync/memoryServer';
import { unseal } from '@/stores/storage/envelope';
import type { Held } from '@/stores/storage/held';

import { openDevice, type Backend, type Call } from '../../support/device';
import type { Dice } from './dice';
import { createOracle } from './oracle';

export type World = Awaited<ReturnType<typeof createWorld>>;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Three devices and a server, on a network that loses, delays and repeats what it carries. */
export async function createWorld(dice: Dice) {
  const server = createMemoryServer({ now: () => Date.now() });
  const oracle = createOracle();
  const network = { faults: dice.pick([0, 0.05, 0.2]) };
  const emails = new Map<string, string>();
  /** The accounts that each project was made under, or sent to. */
  const owners = new Map<string, Set<string>>();

  const noteOwner = (projectId: string, email: string) =>
    owners.set(projectId, (owners.get(projectId) ?? new Set<string>()).add(email));

  const backend: Backend = {
    signIn(email) {
      const session = server.signIn(email);
      emails.set(session.token, email);
      return session;
    },
    connect: (token) => ({
      ...server.connect(token),
      push(batch) {
        for (const record of batch) noteOwner(projectIdOf(record), emails.get(token)!);
        return server.connect(token).push(batch);
      },
    }),
  };

  async function carry({ name, send }: Call) {
    if (dice.chance(network.faults)) {
      if (name === 'push' && dice.chance(0.5))
        pause(dice.below(20_000))
          .then(send)
          .catch(() => {});
      throw new SyncFailure(dice.pick(['offline', 'offline', 'error'] as const));
    }
    if (dice.chance(network.faults * 2)) await pause(dice.below(1000));
    const answer = await send();
    if (dice.chance(network.faults * 2)) await pause(dice.below(1000));
    if (dice.chance(network.faults)) throw new SyncFailure('offline');
    return answer;
  }

  async function addDevice() {
    const clock = { wrongBy: 0 };
    const device = await openDevice({
      server: backend,
      now: () => Date.now() + clock.wrongBy,
      newId: dice.uuid,
    });
    device.carry = carry;
    device.storage.onWrite = (key, text) => {
      if (!text || !key.includes('/project/')) return;
      const value = unseal(text) as Partial<Held> & { tally?: Held };
      const { record } = value.tally ?? value;
      if (record && isVersioned(record)) oracle.noteSaved(record);
    };
    return Object.assign(device, { clock });
  }

  const devices = [await addDevice(), await addDevice(), await addDevice()] as const;
  return { server, oracle, network, owners, noteOwner, devices, backups: [server.backup()] };
}
