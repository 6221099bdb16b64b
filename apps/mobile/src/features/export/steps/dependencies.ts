import type { Account } from '../../../account/createAccount.ts';
import type { Services } from '../../../services/services.ts';
import type { OpenSong } from '../../../sync/types.ts';

export interface ExportDependencies {
  services: Services;
  account: Account;
  /** The artist, when the song's people are not known. */
  userName: string;
  openSong: OpenSong;
}
