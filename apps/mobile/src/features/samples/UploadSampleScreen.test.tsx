import { plainWav, samplerChunk, toneFormat } from '@stepjam/core/test/wavParts';
import { screen, waitFor } from '@testing-library/react-native';

import { tap, type } from '../../../test/actions.ts';
import { createPerson } from '../../../test/person.ts';
import { SHORT_WAV, uploadsOf } from '../../../test/samples.ts';
import { pickForUpload } from '../../../test/uploadScreen.ts';
import type { Fetch } from '../../api/http.ts';

test('an uploaded sample appears in Mine, and is counted', async () => {
  await pickForUpload(await createPerson('Uploader'), 'Garage_Kick.WAV', SHORT_WAV);

  await tap('Upload sample');

  expect(await screen.findByRole('button', { name: /^Garage Kick, Kicks/ })).toBeOnTheScreen();
  expect(screen.getByText('1 of 30 used')).toBeOnTheScreen();
});

test('the uploader can correct the name, category and pitch, and share the sample', async () => {
  const uploader = await createPerson('Uploader');
  await pickForUpload(
    uploader,
    'ZOOM0001.WAV',
    plainWav(toneFormat(48_000, 24, 2), samplerChunk(68)),
  );

  await type('Name', 'Tuning fork');
  await tap(/^Category/);
  await tap('Mallets');
  await screen.findByRole('button', { name: /^Category.*Mallets/ });
  await tap('Increase Recorded note');
  await tap('Share with Community');
  await tap('Upload sample');
  await screen.findByText('Tuning fork is ready to use');

  expect(await uploadsOf(uploader)).toMatchObject([
    { name: 'Tuning fork', category: 'mallets', basePitch: 69, shared: true },
  ]);
});

test('an upload that could not start keeps what was typed for the next try', async () => {
  const phone = await pickForUpload(await createPerson('Uploader'), 'Tone.wav', SHORT_WAV);
  await type('Name', 'Doorbell');
  phone.goOffline();
  await tap('Upload sample');
  await screen.findByTestId('upload-failure');

  phone.goOnline();
  await tap('Upload sample');

  expect(await screen.findByText('Doorbell is ready to use')).toBeOnTheScreen();
});

test('Pause does not wait for a chunk that has stalled', async () => {
  const stall = jest.fn<ReturnType<Fetch>, Parameters<Fetch>>(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await pickForUpload(await createPerson('Uploader'), 'Tone.wav', SHORT_WAV, {
    fetch: (url, options) => (options.method === 'PUT' ? stall : fetch)(url, options),
  });
  await tap('Upload sample');
  await waitFor(() => expect(stall).toHaveBeenCalled());

  await tap('Pause');

  await screen.findByRole('button', { name: 'Upload sample', busy: false });
  expect(screen.queryByTestId('upload-failure')).not.toBeOnTheScreen();
});
