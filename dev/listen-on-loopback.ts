import { once } from 'node:events';
import type { Server } from 'node:net';

/** Listens on the given port, or else on a free one, and says which. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('The server has no port.');
  return address.port;
}
