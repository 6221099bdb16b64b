import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { afterEach, beforeEach } from '@jest/globals';

import { serverUrl } from '../../test/server.ts';
import ports from '../ports.json';

/**
 * Joins the address that is built into the app to this run's server. Cutting it takes the phone
 * alone offline, which a simulator has no switch for.
 */
export function layWire() {
  const { hostname, port } = new URL(serverUrl);
  const connections: Socket[] = [];

  const relay = createServer((phone) => {
    connections.push(phone);
    pipeline(phone, connect(Number(port), hostname), phone, () => phone.destroy());
  });

  async function goOnline() {
    await once(relay.listen(ports.server, '127.0.0.1'), 'listening');
  }

  async function goOffline() {
    for (const phone of connections.splice(0)) phone.destroy();
    await once(relay.close(), 'close');
  }

  beforeEach(goOnline);
  afterEach(goOffline);

  return { goOnline, goOffline };
}
