import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const port = process.env.PREVIEW_PORT ?? '8090';
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const previewDirectory = fileURLToPath(new URL('../dev', import.meta.url));

console.log(`Backsoon preview: http://localhost:${port}`);
console.log('The first page load builds the app and can take a minute.');
console.log('Set PREVIEW_PORT to use another port.\n');

const server = spawn(
  process.execPath,
  [expoCliPath, 'start', previewDirectory, '--localhost', '--port', port],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      // Disables the interactive prompts and LAN discovery.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.kill(signal));
}
server.on('exit', exitCode => process.exit(exitCode ?? 1));
