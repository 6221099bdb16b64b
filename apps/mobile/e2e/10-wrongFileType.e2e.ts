import { test } from '@jest/globals';
import { MP3_FILE } from '@stepjam/core/test/refusedWavs';
import { by, element, expect } from 'detox';

import { createPerson } from '../test/person.ts';
import { see } from './support/actions.ts';
import { connectPhone } from './support/phone.ts';
import { serveSystemSheets } from './support/systemSheets.ts';
import { chooseFileToUpload } from './support/upload.ts';

const phone = connectPhone();
const { offerFile } = serveSystemSheets();

test('an MP3 is rejected as "WAV only"', async () => {
  await phone.startAs(await createPerson('Uploader'));
  offerFile('Beat.mp3', MP3_FILE);

  await chooseFileToUpload();

  await see(by.text('WAV only'));
  await expect(element(by.id('save-sample'))).not.toExist();
});
