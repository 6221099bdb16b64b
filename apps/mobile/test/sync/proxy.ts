import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

import { freePort } from '../../../server/test/freePort.ts';

interface Link {
  phone: Socket;
  server: Socket;
}

/** The wire between a phone and a server, for a test to tamper with. */
export async function startProxy(serverUrl: string) {
  let target = new URL(serverUrl);
  const links: Link[] = [];

  const proxy = createServer((phone) => {
    const server = connect(Number(target.port), target.hostname);
    links.push({ phone, server });

    phone.on('error', () => server.destroy()).pipe(server);
    server.on('error', () => phone.destroy()).pipe(phone);
  });

  const port = await freePort();
  await once(proxy.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const { phone, server } of links) [phone, server].forEach((socket) => socket.destroy());
  });

  return {
    url: `http://127.0.0.1:${port}`,

    /** Sends new connections to another server, as a load balancer would. */
    switchTo(url: string) {
      target = new URL(url);
    },

    /** Nothing passes either way on the open connections, and none of them closes. */
    goSilent() {
      for (const { phone, server } of links) [phone, server].forEach((socket) => socket.unpipe());
    },

    /** What the servers send on the open connections piles up, until the result is called. */
    stopReading() {
      const stalled = [...links];
      for (const { server } of stalled) server.unpipe();

      return () => stalled.forEach(({ phone, server }) => server.pipe(phone));
    },
  };
}
