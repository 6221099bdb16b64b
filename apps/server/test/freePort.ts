import { once } from 'node:events';
import { createServer } from 'node:net';

import { z } from 'zod';

/** For a server that must know its own address before it listens. */
export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');

  const { port } = z.object({ port: z.number() }).parse(probe.address());
  await once(probe.close(), 'close');
  return port;
}
