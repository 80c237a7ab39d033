// Runs the server, Metro and the browser preview until Ctrl-C. The app keeps running if the server exits.
import concurrently from 'concurrently';

const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

console.log(`
  Open the preview:   http://localhost:8082
  Development build:  Metro on port 8081 (install it with "npm run android" or "npm run ios")
  Server:             http://localhost:8080
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'go run ./dev', cwd: 'apps/server' },
    { name: 'metro', command: 'npm run --silent start', cwd: 'apps/mobile', env: expoEnvironment },
    {
      name: 'preview',
      command: 'npm run --silent preview',
      cwd: 'apps/mobile',
      env: expoEnvironment,
    },
  ],
  { prefixColors: ['cyan', 'magenta', 'green'], padPrefix: true },
);

await result.catch(() => {
  process.exitCode = 1;
});
