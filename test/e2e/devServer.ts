import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { OFFLINE_ENVIRONMENT } from '../../scripts/runExpo';

async function findFreePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `npm run dev` until `stopServer` is called. */
export async function startDevServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  // Detached, so that one signal to the process group stops npm, Metro and its workers.
  const child = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    detached: true,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(child.stdout)) {
    if (line.includes(url)) return { url, stopServer: () => void process.kill(-child.pid!) };
  }
  throw new Error(`npm run dev exited before it served ${url}`);
}
