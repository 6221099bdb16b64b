import { screen } from '@testing-library/react-native';

import { tap } from '../actions.ts';
import { createPerson } from '../person.ts';
import { SHORT_WAV, uploadSamples, uploadsOf } from '../samples.ts';
import { pickForUpload } from '../uploadScreen.ts';

test('a 31st WAV is rejected with "30 of 30 used"', async () => {
  const uploader = await createPerson('Uploader');
  await uploadSamples(uploader, 30);

  await pickForUpload(uploader, 'One more.wav', SHORT_WAV);
  await tap('Upload sample');

  expect(await screen.findByRole('alert', { name: /^30 of 30 used/ })).toBeOnTheScreen();
  expect(await uploadsOf(uploader)).toHaveLength(30);
});
