import { act, screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../test/actions.ts';
import { openBeat } from '../../test/editor.ts';

type Phone = Awaited<ReturnType<typeof openBeat>>['phone'];

async function startPlaying() {
  const { phone } = await openBeat();
  await tap('Play');
  await screen.findByRole('button', { name: 'Stop' });
  return phone;
}

test.each([
  ['the audio focus is lost', (phone: Phone) => phone.audioFocus.lose()],
  ['the app leaves the foreground', (phone: Phone) => phone.appSignals.emit('background')],
])('playback stops and lets go of the speaker when %s', async (_, interrupt) => {
  const phone = await startPlaying();

  act(() => interrupt(phone));

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  await waitFor(() => expect(phone.audioFocus.isHeld()).toBe(false));
});

test('playback does not resume when the app comes back', async () => {
  const phone = await startPlaying();

  act(() => phone.appSignals.emit('background'));
  act(() => phone.appSignals.emit('foreground'));

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('play says so when the speaker cannot be had', async () => {
  const { phone } = await openBeat();
  jest.spyOn(phone.audioFocus, 'acquire').mockRejectedValue(new Error('A call has the speaker'));

  await tap('Play');

  expect(await screen.findByText(/Can’t play that right now/)).toBeOnTheScreen();
});
