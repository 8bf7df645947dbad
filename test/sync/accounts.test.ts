import { expect } from 'vitest';

import type { Device } from '../support/device';
import { newEmail, offlineDevice, runScenarios, sync, viewOf, type Pair } from './pair';

const names = (device: Device) =>
  viewOf(device)
    .map(({ project }) => project.name)
    .sort();

async function onServer({ server }: Pair, email: string) {
  const { token } = await server.signIn(email);
  return (await server.connect(token).pull(0)).records;
}

runScenarios({
  async 'account-switch'(pair) {
    const { a, id, email, meet, rows } = pair;
    const other = newEmail();
    a.tap(id, 2);
    await a.account.signOut();
    a.tap(id, 3);
    await a.signIn(other);
    await sync(a);
    expect([names(a), a.pending(), await onServer(pair, other)]).toEqual([[], 0, []]);

    await a.account.signOut();
    await a.signIn(email);
    expect(a.pending()).toBe(5);
    await meet();
    expect(rows()).toEqual([45]);
  },

  async 'first-sign-in'({ server, inOrder, a }) {
    const email = newEmail();
    const devices = [await offlineDevice(server), await offlineDevice(server)] as const;
    devices[0].tap(devices[0].newProject({ name: 'Shawl' }), 7);
    devices[1].newProject({ name: 'Bear' });
    const [first, second] = inOrder[0] === a ? devices : [devices[1], devices[0]];
    await first.signIn(email);
    await second.signIn(email);
    await sync(first, second, first);
    expect(names(first)).toEqual(['Bear', 'Shawl']);
    expect(viewOf(first)).toEqual(viewOf(second));
  },

  async 'a project made while signed out goes to the next account only'({ a, b, email, meet }) {
    await a.account.signOut();
    a.newProject({ name: 'Shawl' });
    await a.saved();
    await a.restart();
    expect(names(a)).toEqual(['Baby blanket', 'Shawl']);

    await a.signIn(newEmail());
    expect(names(a)).toEqual(['Shawl']);
    await a.account.signOut();
    await a.signIn(email);
    await meet();
    expect(names(b)).toEqual(['Baby blanket']);
  },

  async 'a switch drops the answer in flight'(pair) {
    const { a, b, id } = pair;
    const other = newEmail();
    b.tap(id, 3);
    b.newProject({ name: 'Shawl' });
    await sync(b);
    a.carry = async ({ send }) => {
      a.carry = (call) => call.send();
      const answer = await send();
      await a.account.signOut();
      await a.signIn(other);
      return answer;
    };
    await sync(a, a);
    expect([a.ledger.folders(), await onServer(pair, other)]).toEqual([[], []]);
  },

  async 'nothing goes up until storage knows whose it is'(pair) {
    const device = await offlineDevice(pair.server);
    const email = newEmail();
    device.newProject();
    await device.saved();
    device.storage.failsToWrite = () => true;
    await device.signIn(email);
    await sync(device);
    expect(await onServer(pair, email)).toEqual([]);
  },

  async 'deleting the account leaves the projects on each device'(pair) {
    const { a, b, id, email } = pair;
    a.setOnline(true);
    await a.account.remove();
    await a.saved();
    await a.restart();
    await sync(b);
    expect([a.account.state$.standing.peek(), a.row(id)]).toEqual(['signedOut', 40]);
    expect([b.account.state$.standing.peek(), b.row(id)]).toEqual(['expired', 40]);
    expect(JSON.stringify([...a.storage.values])).not.toContain(email.split('@')[0]);
    expect(await onServer(pair, email)).toEqual([]);

    await b.signIn(email);
    await sync(b);
    expect(await onServer(pair, email)).toHaveLength(44);
  },

  async 'after a deletion, the projects go to an account that the device knows'(pair) {
    const { a, email } = pair;
    const known = newEmail();
    await a.signIn(known);
    await sync(a);
    await a.signIn(email);
    a.setOnline(true);
    await a.account.remove();
    await a.signIn(known);
    await sync(a);
    expect(await onServer(pair, known)).toHaveLength(44);
  },

  async 'a deletion that did not reach the server says so'(pair) {
    const { a, email } = pair;
    await expect(a.account.remove()).rejects.toMatchObject({ kind: 'offline' });
    expect(a.account.state$.standing.peek()).toBe('signedIn');
    await a.account.signOut();
    await expect(a.account.remove()).rejects.toMatchObject({ kind: 'refused' });
    expect(await onServer(pair, email)).toHaveLength(44);
  },
});
