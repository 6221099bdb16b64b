import type { Fetch } from '../api/http.ts';
import type { AudioPorts } from '../audio/ports.ts';
import type { SyncPorts } from '../sync/ports.ts';
import type { ExportFiles } from './exportFiles.ts';
import type { OpenPage } from './openPage.ts';
import type { PickFile } from './pickFile.ts';
import type { ShareFile } from './shareFile.ts';

export interface SecureStore {
  getItem(key: string): string | null;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

export interface Links {
  /** The link that launched the app, if one did. */
  getInitialUrl(): string | null;
  subscribe(listener: (url: string) => void): () => void;
}

export interface Haptics {
  /** For a painted cell. */
  light(): void;
  /** For a hold. */
  firm(): void;
}

export interface Sharing {
  /** Opens the system's share sheet. */
  shareLink(link: { url: string; title: string }): Promise<void>;
  shareFile: ShareFile;
  copyText(text: string): Promise<void>;
}

/** Everything that the app needs from the device. An entry point hands it to `<App>`. */
export interface Services extends SyncPorts, AudioPorts {
  /** With no trailing slash. Links to songs live under it too. */
  serverUrl: string;
  fetch: Fetch;
  secureStore: SecureStore;
  links: Links;
  /** The phone's languages, the preferred one first. */
  languageTags: readonly string[];
  haptics: Haptics;
  sharing: Sharing;
  pickFile: PickFile;
  exportFiles: ExportFiles;
  openPage: OpenPage;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  reportError: (error: unknown) => void;
}
