import type { Services } from '../src/services/services.ts';
import { tap } from './actions.ts';
import type { Person } from './person.ts';
import { launchApp } from './phone.tsx';
import { createPickFile } from './pickFile.ts';

/** Starts the app, goes to Upload Sample and picks this file. */
export async function pickForUpload(
  uploader: Person,
  name: string,
  bytes: Uint8Array,
  services: Partial<Services> = {},
) {
  const phone = launchApp({
    signedInAs: uploader,
    services: { pickFile: createPickFile(name, bytes), ...services },
  });

  await tap('Samples');
  await tap('Mine');
  await tap('Upload');
  await tap('Choose a file');
  return phone;
}
