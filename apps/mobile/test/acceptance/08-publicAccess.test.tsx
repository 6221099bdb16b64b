import { screen, waitFor } from '@testing-library/react-native';

import { tap } from '../actions.ts';
import { createListedSong, findAsStranger } from '../community.ts';
import { touch } from '../editor.ts';
import { createPerson } from '../person.ts';
import { at } from '../strokes.ts';

test('a stranger who opens a song from Community and edits it is listed as an editor', async () => {
  const creator = await createPerson('Creator');
  const { id, title } = await createListedSong(creator);
  await findAsStranger(title);

  await tap(`Open song ${title}`);
  await touch('drum-grid', 'tap', [at(4, 0)]);

  await waitFor(async () =>
    expect((await creator.readSong(id)).notes).toMatchObject([{ step: 0 }, { step: 4 }]),
  );
  await tap('Song menu');
  await tap(/settings/i);
  expect(await screen.findByTestId('participant-editor')).toHaveTextContent(/Stranger/);
});
