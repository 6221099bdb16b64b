/** Text kept on the phone. A write is atomic, waits for the disk, and throws when that is full. */
export interface KeyValueStore {
  getItemSync(key: string): string | null;
  setItemSync(key: string, value: string): void;
  removeItemsSync(keys: readonly string[]): void;
  getAllKeysSync(): string[];
}

export interface SocketRequest {
  url: string;
  token: string;
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the socket could not be opened at all. */
  onClose: () => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (request: SocketRequest) => Socket;

/** `network` means that the phone has just joined one, so old connections may be dead. */
export type AppSignal = 'foreground' | 'background' | 'network';

export interface AppSignals {
  subscribe(listener: (signal: AppSignal) => void): () => void;
}

/** What sync needs from the phone, beside an HTTP client. */
export interface SyncPorts {
  keyValueStore: KeyValueStore;
  openSocket: OpenSocket;
  appSignals: AppSignals;
  /** A random UUID. */
  createId: () => string;
}
