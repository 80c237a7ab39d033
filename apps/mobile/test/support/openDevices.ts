import { rm } from 'node:fs/promises';

export const openDevices = [];

/** Stops every device and deletes its files. Jest calls it after each test. */
export async function closeTestDevices() {
  for (const device of openDevices.splice(0)) {
    device.stop();
    await rm(device.adapters.disk.directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
