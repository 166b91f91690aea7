import { spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FAKE_RETRO_PASSWORD } from '../../../dev/fakes/FakeRetroLink';
import { UltimateLink } from '../../../src/services/retro/UltimateLink';
import { createLoopbackSocket, listenOnLoopback, LOOPBACK_HOST } from './loopback';

/** Debian installs python3-pyftpdlib for the system interpreter only. */
const PYTHON_PATH = process.env.PYTHON ?? '/usr/bin/python3';

const SERVER_SCRIPT = `
import logging, sys
from pyftpdlib.authorizers import DummyAuthorizer
from pyftpdlib.handlers import FTPHandler
from pyftpdlib.servers import FTPServer

logging.basicConfig(level=logging.ERROR)
FTPHandler.authorizer = DummyAuthorizer()
FTPHandler.authorizer.add_anonymous(sys.argv[1], perm='elradfmw')
server = FTPServer(('${LOOPBACK_HOST}', 0), FTPHandler)
print(server.address[1], flush=True)
server.serve_forever()
`;

/** Serves a temporary directory with the volumes `SD` and `USB0`, and connects a client to it. */
export async function startPyftpdlib() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'rowtone-ftp-'));
  for (const volume of ['SD', 'USB0']) mkdirSync(path.join(rootDirectory, volume));
  const serverProcess = spawn(PYTHON_PATH, ['-W', 'ignore', '-c', SERVER_SCRIPT, rootDirectory], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ftpPort = await new Promise<number>((resolve, reject) => {
    serverProcess.stdout.once('data', (output) => resolve(Number(output)));
    serverProcess.once('error', reject);
    serverProcess.once('exit', (code) => reject(new Error(`pyftpdlib exited with code ${code}`)));
  });

  // Receives the client's REST probe, which would otherwise go to port 80.
  const httpServer = net.createServer((socket) => socket.destroy());
  const httpPort = await listenOnLoopback(httpServer);
  const link = new UltimateLink({ createSocket: createLoopbackSocket, httpPort });
  await link.connect(LOOPBACK_HOST, ftpPort, FAKE_RETRO_PASSWORD);

  async function stopServer() {
    await link.disconnect();
    serverProcess.kill();
    httpServer.close();
    rmSync(rootDirectory, { recursive: true });
  }
  return { link, ftpPort, rootDirectory, stopServer };
}
