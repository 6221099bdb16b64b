import { deleteSampler, toContent } from '@stepjam/core/song';
import { ALL_SAMPLERS, LARGEST_NOTE_COUNT, largestSongEdits } from '@stepjam/core/test/largestSong';
import { KICK } from '@stepjam/core/test/songs';
import { expect, it } from 'vitest';

import { startJam } from '../../../test/sync/jam.ts';
import { stackForFile } from '../../../test/sync/server.ts';
import { until } from '../../../test/sync/waiting.ts';
import { restoreVersion, saveVersion } from '../../api/history.ts';
import { orThrow } from '../../api/orThrow.ts';

const stack = stackForFile();

it('converges on the largest legal song, on every open phone, when that is restored', async () => {
  const { a, b, accountA, songId } = await startJam(stack().url);
  a.edit([deleteSampler(KICK)]);
  for (const changes of largestSongEdits()) a.edit(changes);
  const largest = toContent(a.store.getState().song);
  await until(a, ({ pendingCount }) => pendingCount === 0);
  const saved = await orThrow(saveVersion(accountA.http, songId, 'Everything'));
  a.edit(ALL_SAMPLERS.map(({ id }) => deleteSampler(id)));
  await until(b, ({ version }) => version > saved.version);

  const restored = await orThrow(restoreVersion(accountA.http, songId, { versionId: saved.id }));

  expect(largest.notes).toHaveLength(LARGEST_NOTE_COUNT);
  for (const phone of [a, b]) {
    await until(
      phone,
      ({ version, pendingCount }) => version === restored.version && pendingCount === 0,
    );
    expect(toContent(phone.store.getState().song)).toEqual(largest);
  }
}, 300_000);
