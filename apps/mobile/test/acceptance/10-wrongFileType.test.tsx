import { MP3_FILE } from '@stepjam/core/test/refusedWavs';
import { screen } from '@testing-library/react-native';

import { createPerson } from '../person.ts';
import { pickForUpload } from '../uploadScreen.ts';

test.each(['Beat.mp3', 'Beat.wav'])('an MP3 named %s is rejected as "WAV only"', async (name) => {
  await pickForUpload(await createPerson('Uploader'), name, MP3_FILE);

  expect(await screen.findByRole('heading', { name: 'WAV only' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload sample' })).not.toBeOnTheScreen();
});
