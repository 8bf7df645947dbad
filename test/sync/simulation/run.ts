import assert from 'node:assert/strict';
import { vi } from 'vitest';

import { viewOf } from '../pair';
import { doSomething } from './deeds';
import { createDice, weighted, type Dice } from './dice';
import { createWorld, type World } from './world';

type Device = World['devices'][number];

const STEPS = 150;
const YEAR = 365 * 24 * 3_600_000;
const EMAILS = ['first@example.com', 'second@example.com'] as const;

const HAPPENINGS = weighted({
  deed: 60,
  newProject: 1,
  goOffline: 6,
  goOnline: 6,
  switchPhase: 3,
  kill: 2,
  killBetweenKeys: 5,
  changeStorage: 3,
  setClock: 2,
  signOut: 1,
  signIn: 3,
  backUp: 1,
  restore: 1,
});

function newProject({ oracle, noteOwner }: World, device: Device) {
  oracle.watch(device, () => {
    const id = device.newProject();
    const { standing, email } = device.account.state$.peek();
    if (standing === 'signedIn') noteOwner(id, email!);
  });
}

async function step(world: World, device: Device, dice: Dice) {
  const { storage, account } = device;
  switch (dice.pick(HAPPENINGS)) {
    case 'deed': {
      const work = dice.pick(viewOf(device));
      if (!work) return;
      device.offers(work.project.id).forEach(world.oracle.checkSum);
      return world.oracle.watch(device, () => doSomething(device, work, dice));
    }
    case 'newProject':
      return newProject(world, device);
    case 'goOffline':
      return device.setOnline(false);
    case 'goOnline':
      return device.setOnline(true);
    case 'switchPhase':
      return device.setPhase(dice.pick(['active', 'background'] as const));
    case 'kill':
      return storage.kill();
    case 'killBetweenKeys':
      return storage.killAfter(dice.below(4));
    case 'changeStorage': {
      const odds = dice.pick([0, 0, 0, 0.4, 1]);
      storage.failsToWrite = () => dice.chance(odds);
      storage.delayMs = dice.pick([0, 20, 500]);
      return;
    }
    case 'setClock':
      device.clock.wrongBy = dice.pick([0, -YEAR, YEAR, -60_000, 60_000]);
      return;
    case 'signOut':
      void account.signOut();
      return dice.chance(0.3) && newProject(world, device);
    case 'signIn':
      void account.signOut();
      return device.signIn(EMAILS[dice.chance(0.25) ? 1 : 0]);
    case 'backUp':
      return world.backups.push(world.server.backup());
    case 'restore':
      return world.server.restore(dice.pick(world.backups));
  }
}

function checkOnlyOwnInView({ owners }: World, device: Device) {
  const { standing, email } = device.account.state$.peek();
  if (standing !== 'signedIn') return;
  for (const { projectId } of device.ledger.folders()) {
    assert.ok(owners.get(projectId)?.has(email!) ?? true, 'A project crossed accounts');
  }
}

function checkUndos(device: Device) {
  for (const { project, tally } of viewOf(device)) {
    if (project.status === 'finished') continue;
    assert.equal([...device.counting.undoable(project.id)].length, tally.undosLeft, 'An undo is lost');
  }
}

/** With every fault gone, the live loop alone has to bring the devices together. */
async function checkAccount(world: World, email: string) {
  const { devices, oracle, owners } = world;
  for (const device of devices) if (device.account.state$.email.peek() !== email) await device.signIn(email);
  await vi.advanceTimersByTimeAsync(45_000);
  for (const { project } of viewOf(devices[0])) devices[0].projects.setDeleted(project.id, false);
  await vi.advanceTimersByTimeAsync(10_000);

  for (const device of devices) {
    const { status, pending, rejected } = device.account.state$.peek();
    checkOnlyOwnInView(world, device);
    assert.deepEqual([status, pending, rejected], ['idle', 0, []], 'The queue did not empty');
    assert.deepEqual(viewOf(device), viewOf(devices[0]), 'The devices differ');
    checkUndos(device);
  }
  oracle.checkNothingLost(
    devices[0],
    (projectId) => owners.get(projectId)?.has(email) ?? email === EMAILS[1],
  );
  for (const { project } of viewOf(devices[0])) devices[0].offers(project.id).forEach(oracle.checkSum);
}

/** Plays one seed, on fake timers. Throws at the first broken promise. */
export async function simulate(seed: number) {
  vi.clearAllTimers();
  vi.setSystemTime(Date.UTC(2027, 0, 1));
  const dice = createDice(seed);
  const world = await createWorld(dice);
  const { devices } = world;
  newProject(world, devices[0]);
  for (const device of devices) await device.signIn(EMAILS[0]);

  for (let count = 0; count < STEPS; count++) {
    await vi.advanceTimersByTimeAsync(dice.pick([0, 0, 1, 30, 300, 2000]));
    const device = dice.pick(devices);
    if (device.storage.isKilled()) await device.restart();
    checkOnlyOwnInView(world, device);
    await step(world, device, dice);
  }

  world.network.faults = 0;
  for (const device of devices) {
    Object.assign(device.storage, { delayMs: 0, failsToWrite: () => false }).killAfter(Infinity);
    if (device.storage.isKilled()) await device.restart();
    device.setOnline(true);
    device.setPhase('active');
  }
  for (const email of EMAILS) await checkAccount(world, email);
  for (const accounts of world.owners.values()) assert.equal(accounts.size, 1, 'A project crossed accounts');
}
