import { atob, btoa } from 'node:buffer';
import { createContext, runInContext } from 'node:vm';

import type { Page, PageRequest } from '../src/services/openPage.ts';
import { createEmitter } from '../src/sync/emitter.ts';

type Listener = (event: { data: string }) => void;

/** Runs a page's own scripts in a context of their own. `globals` replaces what they find there. */
export function openPage({ html, onMessage }: PageRequest, globals: object = {}): Page {
  const events = createEmitter<{ data: string }>();
  let isOpen = true;

  function deliver(message: () => void) {
    setImmediate(() => isOpen && message());
  }

  const context = createContext({
    atob,
    btoa,
    addEventListener: (_type: string, listener: Listener) => events.subscribe(listener),
    ReactNativeWebView: { postMessage: (text: string) => deliver(() => onMessage(text)) },
    ...globals,
  });
  for (const [, script = ''] of html.matchAll(/<script>(.*?)<\/script>/gs)) {
    runInContext(script, context);
  }

  return {
    send: (data) => deliver(() => events.emit({ data })),

    close() {
      isOpen = false;
    },
  };
}

/** Opens a page that takes this many messages, and then is ended by the system or just hangs. */
export function pageThat(fate: 'dies' | 'hangs', afterMessages: number) {
  return (request: PageRequest): Page => {
    const page = openPage(request);
    let sentCount = 0;

    return {
      ...page,
      send(text) {
        if (sentCount++ < afterMessages) page.send(text);
        else if (fate === 'dies') request.onDeath();
      },
    };
  };
}
