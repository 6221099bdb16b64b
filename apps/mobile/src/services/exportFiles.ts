/** The phone's folder of exported songs. The system may empty it when it runs short of room. */
export interface ExportFiles {
  /** Creates the file if need be. Throws when the phone is full. */
  append(name: string, bytes: Uint8Array<ArrayBuffer>): void;
  read(name: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** For the player and the share sheet. */
  uriOf(name: string): string;
  names(): string[];
  /** Does nothing if there is no such file. */
  remove(name: string): void;
}
