// Exports the production entry for both platforms, and fails if a bundle or the server binary
// contains development tooling.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const APP_TOOLING_PATH = /^\/?(apps\/mobile\/)?(dev|test|e2e|bench|scripts)\//;
const SERVER_TOOLING_PACKAGE = /^inkfold\/server\/(dev|bench|internal\/test)/;

function assertNoTooling(artifactName, sourceNames, toolingPattern) {
  const toolingNames = sourceNames.filter((name) => toolingPattern.test(name));
  if (toolingNames.length > 0)
    throw new Error(`${artifactName} contains development tooling: ${toolingNames.join(', ')}`);
  console.log(`${artifactName}: ${sourceNames.length} sources, none from development tooling`);
}

function readBundleSources(outputDirectory, platform) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
  if (!sources.some((source) => /^\/?(apps\/mobile\/)?src\/App\.tsx$/.test(source))) {
    throw new Error(
      `the ${platform} source map does not list src/App.tsx, so its paths cannot be checked`,
    );
  }
  return sources;
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'inkfold-export-'));
try {
  // The Hermes compiler has no Linux Arm build.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...platformFlags,
      ...bytecodeFlags,
    ],
    {
      cwd: 'apps/mobile',
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    },
  );
  for (const platform of PLATFORMS)
    assertNoTooling(
      `${platform} bundle`,
      readBundleSources(outputDirectory, platform),
      APP_TOOLING_PATH,
    );
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}

const serverPackages = execFileSync('go', ['list', '-deps', './cmd/server'], {
  cwd: 'apps/server',
  encoding: 'utf8',
});
assertNoTooling('server binary', serverPackages.trim().split('\n'), SERVER_TOOLING_PACKAGE);
