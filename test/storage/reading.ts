import { openDevice, type Device } from '../support/device';
import { createMemoryStorage } from '../support/memoryStorage';

export const undoDepth = (device: Device, projectId: string) =>
  [...device.counting.undoable(projectId)].length;

/** What the app would find if it were killed now. The device itself goes on. */
export const copyOf = (device: Device) => openDevice({ storage: createMemoryStorage(device.storage.values) });

/** Taps at a person's pace, with time for each tap to be written. */
export async function tapSlowly(device: Device, projectId: string, times: number) {
  for (let tap = 0; tap < times; tap++) {
    device.tap(projectId);
    await device.saved();
  }
}
