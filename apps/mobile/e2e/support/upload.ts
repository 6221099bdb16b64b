import { by } from 'detox';

import { tap } from './actions.ts';

/** Goes from Songs to Upload Sample, and opens the file picker. */
export async function chooseFileToUpload() {
  await tap(by.id('tab-samples'));
  await tap(by.id('source-mine'));
  await tap(by.id('open-upload'));
  await tap(by.id('choose-file'));
}
