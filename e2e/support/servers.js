import assert from 'node:assert';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import finalhandler from 'finalhandler';
import serveStatic from 'serve-static';

const HOST = '127.0.0.1';
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/preview');
const HEALTH_POLL_INTERVAL_MS = 200;

/** Serves the output of `npm run export:preview`. */
export async function startPreviewServer() {
  assert(existsSync(PREVIEW_DIRECTORY), `${PREVIEW_DIRECTORY} does not exist; run npm run export:preview`);
  const serveFile = serveStatic(PREVIEW_DIRECTORY);
  const server = createServer((request, response) =>
    serveFile(request, response, finalhandler(request, response)),
  );
  await once(server.listen(0, HOST), 'listening');
  return { url: `http://${HOST}:${server.address().port}`, stop: () => server.close() };
}

/** Starts the real dev server on a free port, with a data directory that `prepareData(directory)` can fill. */
export async function startDevServer(extraArguments, prepareData) {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'rosella-e2e-'));
  prepareData?.(dataDirectory);
  const serverProcess = spawn(
    '.venv/bin/python',
    [
      '-m',
      'dev',
      '--host',
      HOST,
      '--port',
      String(port),
      '--data-directory',
      dataDirectory,
      ...extraArguments,
    ],
    { cwd: path.join(PROJECT_DIRECTORY, 'server'), stdio: ['ignore', 'ignore', 'pipe'] },
  );
  const closeEvent = once(serverProcess, 'close');
  let log = '';
  serverProcess.stderr.on('data', (chunk) => (log += chunk));

  while (!(await isHealthy(url))) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The dev server exited with code=${serverProcess.exitCode}\n${log}`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    getLog: () => log,
    async stop() {
      serverProcess.kill('SIGKILL');
      await closeEvent;
      await rm(dataDirectory, { recursive: true });
    },
  };
}

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isHealthy(url) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}
