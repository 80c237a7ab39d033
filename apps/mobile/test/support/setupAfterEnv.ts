import { closeTestDevices } from './openDevices';

afterEach(async () => {
  await closeTestDevices();
  jest.useRealTimers();
});
