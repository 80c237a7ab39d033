import { describeTransfer, MAX_METERED_DOWNLOAD_BYTES } from './transferDescription';

test.each([
  ['local', 'signedOut', null, 'On this device'],
  ['remote', 'signedOut', null, 'Sign in to download'],
  ['local', 'offline', null, 'Waiting for a connection'],
  ['local', 'metered', null, 'Waiting to upload'],
  ['remote', 'metered', null, 'Waiting for Wi-Fi'],
  ['remote', 'metered', 0.5, 'Downloading'],
  ['failed', 'offline', null, 'This file is too large for the server.'],
  ['failed', 'unmetered', 0, 'Uploading'],
  ['synced', 'offline', null, 'Synced'],
])('describes a large %s file when %s with progress %p', (status, connectivity, progress, text) => {
  const attachment = { sizeBytes: MAX_METERED_DOWNLOAD_BYTES + 1 };
  const transfer = { attachment, status, failureMessage: null };
  expect(describeTransfer(transfer, connectivity, progress).text).toBe(text);
});
