import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = resolve(__dirname, '../../../server');
const LISTENING_PATTERN = /listening on (http:\S+)/;

/** Covers a build with an empty Go cache. */
export const SERVER_START_TIMEOUT_MS = 600_000;
export const TEST_PASSWORD = 'correct horse battery';

const runCommand = promisify(execFile);

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@inkfold.test`;
}

/**
 * Runs the development server on a free port, with a PostgreSQL database that `stop` drops.
 * `settings` are environment variables.
 */
export async function startTestServer(settings = {}) {
  const binaryPath = await getServerBinary();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'inkfold-test-media-'));
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  databaseUrl.pathname = `/inkfold_test_${randomUUID().replaceAll('-', '')}`;
  const environment = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: mediaDirectory,
    ...settings,
  };
  let serverProcess = await spawnServer(binaryPath, environment);
  const { url } = serverProcess;

  return {
    url,
    /** Ends the process without a graceful shutdown. The database stays. */
    kill: () => serverProcess.sendSignal('SIGKILL'),
    /** Starts a killed server again, with the same address and data. */
    async restart() {
      serverProcess = await spawnServer(binaryPath, { ...environment, PORT: new URL(url).port });
    },
    async stop() {
      await serverProcess.sendSignal('SIGTERM');
      await rm(mediaDirectory, { recursive: true, force: true });
    },
    async runSql(script) {
      const options = ['--no-psqlrc', '--tuples-only', '--no-align', '--command', script];
      return (await runCommand('psql', [...options, databaseUrl.href])).stdout.trim();
    },
    waitForResetCode: (email) =>
      waitUntil(() => {
        const lines = serverProcess.getOutput().split('\n');
        const mail = lines.findLast((line) => line.startsWith(`Mail to ${email}:`));
        if (!mail) throw new Error(`The server sent no mail to ${email}`);
        return /(?<!\d)\d{6}(?!\d)/.exec(mail.slice(mail.indexOf(':')))[0];
      }),
  };
}

/** Go relinks only if the sources changed. Each worker has its own file, so builds cannot race. */
export async function getServerBinary() {
  if (process.env.SERVER_BINARY) return process.env.SERVER_BINARY;
  const workerId = process.env.JEST_WORKER_ID ?? process.env.TEST_PARALLEL_INDEX ?? 0;
  const binaryPath = join(SERVER_DIRECTORY, 'bin', `test-server-${workerId}`);
  await runCommand('go', ['build', '-buildvcs=false', '-o', binaryPath, './dev'], {
    cwd: SERVER_DIRECTORY,
  });
  return binaryPath;
}

async function spawnServer(binaryPath, environment) {
  const child = spawn(binaryPath, ['-drop-database'], { env: environment });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise((resolveUrl, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const match = LISTENING_PATTERN.exec(output);
        if (match) resolveUrl(match[1]);
      });
    }
    closed.then(
      () => reject(new Error(`The test server exited; it needs PostgreSQL and Redis.\n${output}`)),
      reject,
    );
  });
  return {
    url,
    getOutput: () => output,
    async sendSignal(signal) {
      child.kill(signal);
      await closed;
    },
  };
}
