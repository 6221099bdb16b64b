import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll } from '@jest/globals';

import ports from '../ports.json';

/** The test's end of app/systemSheets.ts. */
export function serveSystemSheets() {
  let offered: { name: string; bytes: Uint8Array } | undefined;
  const sharedLinks: string[] = [];

  async function answer(request: IncomingMessage, response: ServerResponse) {
    if (request.url === '/shared-link') {
      sharedLinks.push(await text(request));
      response.end();
    } else {
      response.writeHead(200, { 'file-name': offered?.name, 'cache-control': 'no-store' });
      response.end(offered?.bytes);
    }
  }

  const server = createServer((request, response) => void answer(request, response));
  beforeAll(() => once(server.listen(ports.systemSheets, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  return {
    sharedLinks,

    /** The file that the app gets when it next opens the picker. */
    offerFile(name: string, bytes: Uint8Array) {
      offered = { name, bytes };
    },
  };
}
