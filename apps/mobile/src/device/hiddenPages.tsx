import { randomUUID } from 'expo-crypto';
import { createRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';

import type { OpenPage, PageRequest } from '../services/openPage.ts';

interface HiddenPage extends PageRequest {
  id: string;
  webView: RefObject<WebView | null>;
}

interface HiddenPages {
  openPage: OpenPage;
  /** Mount it once, beside the app. It holds a WebView for as long as a page is open. */
  PageHost: () => ReactNode;
}

export function createHiddenPages(): HiddenPages {
  const store = createStore<HiddenPage[]>(() => []);

  function PageHost(): ReactNode {
    return useStore(store).map(({ id, webView, html, onMessage, onDeath }) => (
      <View key={id} aria-hidden style={styles.hidden}>
        <WebView
          ref={webView}
          originWhitelist={['*']}
          source={{ html }}
          onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
          onError={onDeath}
          onContentProcessDidTerminate={onDeath}
          onRenderProcessGone={onDeath}
        />
      </View>
    ));
  }

  return {
    PageHost,

    openPage(request) {
      const page = { ...request, id: randomUUID(), webView: createRef<WebView>() };
      store.setState((pages) => [...pages, page], true);

      return {
        send: (text) => page.webView.current?.postMessage(text),
        close: () => store.setState((pages) => pages.filter((other) => other !== page), true),
      };
    },
  };
}

const styles = StyleSheet.create({
  // Still in the window, since iOS suspends a web view that is not.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
