import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { ScriptError } from '../runScript';

export function isPortListening(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, '127.0.0.1');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function requireFreePorts(
  portsByService: Record<string, number>,
): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (await isPortListening(port)) {
      throw new ScriptError(
        `Port ${port} (${service}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}

const allocatedPorts = new Set<number>();

/** Returns a free port that no earlier call has returned. */
export async function allocatePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  if (allocatedPorts.has(port)) {
    return allocatePort();
  }
  allocatedPorts.add(port);
  return port;
}
