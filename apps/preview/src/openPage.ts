import type { Page, PageRequest } from '@stepjam/mobile/src/services/openPage.ts';

/** What react-native-webview gives a page before its own scripts run. */
const BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
</script>`;

/** An iframe stands in for the WebView. It dies if anything else removes or navigates it. */
export function openPage({ html, onMessage, onDeath }: PageRequest): Page {
  const frame = document.createElement('iframe');
  const listening = new AbortController();
  const { signal } = listening;

  function receive({ source, data }: MessageEvent<string>): void {
    if (source === frame.contentWindow) onMessage(data);
  }

  addEventListener('message', receive, { signal });
  frame.onload = () => frame.contentWindow?.addEventListener('pagehide', onDeath, { signal });
  frame.hidden = true;
  frame.srcdoc = BRIDGE + html;
  document.body.append(frame);

  return {
    send: (text) => frame.contentWindow?.postMessage(text, '*'),

    close() {
      listening.abort();
      frame.remove();
    },
  };
}
