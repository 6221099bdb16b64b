export interface SharedFile {
  uri: string;
  /** What it is called where it arrives. */
  name: string;
  mimeType: string;
}

/** Opens the system's share sheet with a file that is on this phone. */
export type ShareFile = (file: SharedFile) => Promise<void>;
