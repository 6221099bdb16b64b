export interface PageRequest {
  /** It hears `message` events, and answers with `ReactNativeWebView.postMessage`. */
  html: string;
  onMessage: (text: string) => void;
  /** The page failed to load, or the system ended it to free memory. */
  onDeath: () => void;
}

export interface Page {
  send(text: string): void;
  close(): void;
}

/** Runs a web page out of sight, for work that needs WebAssembly. */
export type OpenPage = (request: PageRequest) => Page;
