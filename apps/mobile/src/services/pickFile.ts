export interface PickedFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
  /** Can be called once. */
  read(): Promise<Uint8Array>;
}

/** Opens the system's file picker. Null when it is closed without a choice. */
export type PickFile = () => Promise<PickedFile | null>;
