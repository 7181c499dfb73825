// Starts the dev server and Expo. When either exits, or on Ctrl-C, both stop.
// Both listen on every interface, for a phone on the same network, unless --localhost is given.
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

const { localhost: isLoopbackOnly } = parseArgs({ options: { localhost: { type: 'boolean' } } }).values;
const host = isLoopbackOnly ? '127.0.0.1' : '0.0.0.0';
const apiPort = Number(process.env.API_PORT ?? 5057);
const expoPort = Number(process.env.EXPO_PORT ?? 8081);

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function checkServerPackages() {
  const { status } = spawnSync('.venv/bin/python', ['-c', 'import aiosmtpd, flask'], { cwd: 'server' });
  if (status !== 0) {
    exitWithMessage("The server's packages are not installed. Run: poetry -C server install");
  }
}

function checkPortIsFree(port, variableName) {
  return new Promise((resolve) => {
    const server = createServer();
    server.on('error', () =>
      exitWithMessage(`Port ${port} is in use. Free it, or set ${variableName} to another port.`),
    );
    server.listen(port, host, () => server.close(resolve));
  });
}

checkServerPackages();
await checkPortIsFree(apiPort, 'API_PORT');
await checkPortIsFree(expoPort, 'EXPO_PORT');

const commands = [
  { cwd: 'server', command: `.venv/bin/python -m dev --host ${host} --port ${apiPort}` },
  {
    command: `expo start dev --go --host ${isLoopbackOnly ? 'localhost' : 'lan'} --port ${expoPort}`,
    // EXPO_OFFLINE skips the requests to Expo's servers, which fail the start without internet access.
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
  },
];

// raw gives Expo the terminal, which it needs for its QR code and key commands.
concurrently(commands, { raw: true, killOthersOn: ['success', 'failure'] }).result.catch(() => {
  process.exitCode = 1;
});
