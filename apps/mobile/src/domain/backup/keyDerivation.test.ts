import { pbkdf2Sync, randomBytes } from 'node:crypto';

import { createTaskContext } from '../utils/taskContext';
import { deriveMasterKey, PBKDF2_ITERATION_COUNT } from './keyDerivation';

const salt = randomBytes(16);

async function deriveHexKey(passphrase, iterationCount, task) {
  task ??= createTaskContext(new AbortController().signal, () => undefined);
  return Buffer.from(await deriveMasterKey(passphrase, { salt, iterationCount }, task)).toString(
    'hex',
  );
}

test.each([
  ['one iteration', 'plum kettle', 1],
  ['many iterations', 'plum kettle', 5000],
  ['non-ASCII text', 'pâté 密码 🔑', 51],
  ['exactly one hash block', 'x'.repeat(64), 2],
  ['more than one hash block', 'x'.repeat(65), 2],
])("matches Node's PBKDF2 for %s", async (_name, passphrase, iterationCount) => {
  const expectedKey = pbkdf2Sync(passphrase, salt, iterationCount, 32, 'sha256').toString('hex');
  expect(await deriveHexKey(passphrase, iterationCount)).toBe(expectedKey);
});

test('ignores how accents are composed, and spaces around the passphrase', async () => {
  expect(await deriveHexKey(' cafe\u0301 noir ', 2)).toBe(await deriveHexKey('caf\u00e9 noir', 2));
});

test('yields to the event loop, reports progress and stops when cancelled', async () => {
  const controller = new AbortController();
  const statuses = [];
  const task = createTaskContext(controller.signal, (status) => statuses.push(status));
  setImmediate(() => controller.abort());

  await expect(deriveHexKey('plum kettle', PBKDF2_ITERATION_COUNT, task)).rejects.toThrow(
    'aborted',
  );
  expect(statuses.at(-1).progress).toBeGreaterThan(0);
});
