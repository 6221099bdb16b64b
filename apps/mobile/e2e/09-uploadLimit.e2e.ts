import { expect, test } from '@jest/globals';
import { by } from 'detox';

import { createPerson } from '../test/person.ts';
import { SHORT_WAV, uploadSamples, uploadsOf } from '../test/samples.ts';
import { see, tap } from './support/actions.ts';
import { connectPhone } from './support/phone.ts';
import { serveSystemSheets } from './support/systemSheets.ts';
import { chooseFileToUpload } from './support/upload.ts';

const phone = connectPhone();
const { offerFile } = serveSystemSheets();

test('a 31st WAV is rejected with "30 of 30 used"', async () => {
  const uploader = await createPerson('Uploader');
  await uploadSamples(uploader, 30);
  await phone.startAs(uploader);
  offerFile('One more.wav', SHORT_WAV);

  await chooseFileToUpload();
  await tap(by.id('save-sample'));

  await see(by.text('30 of 30 used. Delete an upload to make room.'));
  expect(await uploadsOf(uploader)).toHaveLength(30);
});
