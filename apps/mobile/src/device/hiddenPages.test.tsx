import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { createHiddenPages } from './hiddenPages.tsx';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function openHiddenPage() {
  const { openPage, PageHost } = createHiddenPages();
  const request = { html: '<p>Page</p>', onMessage: jest.fn(), onDeath: jest.fn() };
  const postMessage = jest.fn();

  const page = openPage(request);
  render(<PageHost />, { createNodeMock: () => ({ postMessage }) });

  return { ...request, page, postMessage, webView: screen.UNSAFE_getByType(WebView) };
}

test('a message reaches the web view', () => {
  const { page, postMessage } = openHiddenPage();

  page.send('ping');

  expect(postMessage).toHaveBeenCalledWith('ping');
});

test("the web view's message comes back", () => {
  const { webView, onMessage } = openHiddenPage();

  fireEvent(webView, 'message', { nativeEvent: { data: 'pong' } });

  expect(onMessage).toHaveBeenCalledWith('pong');
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  '%s is a death',
  (event) => {
    const { webView, onDeath } = openHiddenPage();

    fireEvent(webView, event);

    expect(onDeath).toHaveBeenCalled();
  },
);

test('closing a page removes its web view', () => {
  const { page } = openHiddenPage();

  act(() => page.close());

  expect(screen.toJSON()).toBeNull();
});
