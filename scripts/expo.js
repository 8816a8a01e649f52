// Runs the Expo CLI without network access.
const { spawn } = require('node:child_process');

const cliArguments = process.argv.slice(2);
if (cliArguments[0] === 'start') cliArguments.push('--port', process.env.PORT ?? '8081');

const child = spawn(
  process.execPath,
  ['-r', require.resolve('./nodePolyfills'), require.resolve('expo/bin/cli'), ...cliArguments],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
