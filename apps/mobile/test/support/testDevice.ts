import { addNotes } from '../../dev/noteBuilder';
import { createServices } from '../../src/services/createServices';
import { startServices } from '../../src/services/startServices';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { openDevices } from './openDevices';

/** The app's real services on fake adapters. Background work runs only after `start`. */
export async function createTestDevice(options = {}) {
  return launchDevice(await createFakeAdapters(options));
}

async function launchDevice(adapters) {
  const services = await createServices(adapters);
  let stopServices = null;
  const device = {
    ...services,
    adapters,
    addNotes: (fieldSets) => addNotes(services, fieldSets),
    addNote: async (fields = {}) => (await addNotes(services, [fields]))[0],
    start() {
      stopServices ??= startServices(services);
      return device;
    },
    stop() {
      stopServices?.();
      stopServices = null;
    },
    /** Returns the same device after an app restart: stored data stays and memory is lost. */
    restart() {
      device.stop();
      return launchDevice(adapters);
    },
  };
  openDevices.push(device);
  return device;
}
