import { waitUntil } from './waitUntil';

export function waitForToast(device, expectedText) {
  return waitUntil(() =>
    expect(device.toasts.store.getState().toast?.message).toContain(expectedText),
  );
}
