// Usage: npm run dev -- [--port 8081] [other options of `expo start`]
const { spawn } = require('node:child_process');
const { parseArgs } = require('node:util');

const DEFAULT_PORT = '8081';

const commandArguments = process.argv.slice(2);
const { values } = parseArgs({
  args: commandArguments,
  options: { port: { type: 'string', short: 'p', default: DEFAULT_PORT } },
  strict: false,
});

console.log(`\nBrowser preview: http://localhost:${values.port}/preview/`);
console.log('The first load compiles the app and takes a minute or two.\n');

const expoArguments = ['start', '--dev-client', '--port', values.port, ...commandArguments];
const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
