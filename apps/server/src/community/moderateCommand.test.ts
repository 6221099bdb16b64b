import { CLOSE_CODES } from '@stepjam/core/api/socket';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { addTrack, publishExport, uploadSample } from '../../test/media.ts';
import { openSocket } from '../../test/socket.ts';
import { startSong } from '../../test/songs.ts';
import type { TestUser } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';
import { moderate } from './moderateCommand.ts';

const server = useTestServer();
let reporter: TestUser;

beforeAll(async () => {
  reporter = await server.signUp('reporter');
});

beforeEach(async () => {
  await server.database.asOwner.deleteFrom('reports').execute();
});

function report(kind, id, comment?) {
  return reporter.post('/reports', { kind, id, reason: 'spam', comment });
}

async function run(...commandArguments) {
  return (await moderate(server.dependencies, commandArguments)).output;
}

async function publishRender({ creator, id }) {
  const { publicUrl } = await publishExport(creator, id);
  return { publicUrl, id: publicUrl.split('/').at(-1) };
}

describe('reports', () => {
  it('of every kind reach the operator, each with a place to look', async () => {
    const song = await startSong(server, 'public');
    const render = await publishRender(song);
    const sample = await uploadSample(song.creator, { shared: true });
    for (const [kind, { id }] of Object.entries({ song, render, sample, person: song.creator })) {
      await report(kind, id);
    }

    const lines = (await run('list')).split('\n').map((line) => line.trim());

    const places = [
      `${server.url}/song/${song.id}`,
      render.publicUrl,
      sample.storagePath,
      song.creator.email,
    ];
    expect(lines).toEqual(expect.arrayContaining(places));
  });

  it('show a title with line breaks and escapes as one line of text', async () => {
    const song = await startSong(server, 'public');
    await song.creator.put(`${song.path}/fields`, { title: 'Night\nbus\x1b[2J' });
    await report('song', song.id);

    expect(await run('list')).toContain('"Night bus [2J"');
  });

  it('count once for each reporter, with their latest comment', async () => {
    const song = await startSong(server, 'public');
    await report('song', song.id, 'An advert');
    await report('song', song.id, 'Two adverts');

    expect((await run('list')).match(/spam.*/g)).toEqual(['spam · Two adverts']);
  });

  it('cannot name a song that the reporter may not see', async () => {
    const song = await startSong(server, 'private');

    expect((await report('song', song.id)).statusCode).toBe(404);
  });

  it('can be dismissed, which leaves the song up', async () => {
    const song = await startSong(server, 'public');
    await report('song', song.id);

    await run('dismiss', 'song', song.id);

    expect(await run('list')).toBe('No open reports.');
    expect((await reporter.get(song.path)).statusCode).toBe(200);
  });
});

describe('taking down', () => {
  it('a song closes it for those who have it open on another process', async () => {
    const song = await startSong(server, 'public');
    const { closeCode } = await openSocket(await server.startPeer(), song.creator, song);

    await run('take-down', 'song', song.id);

    expect(await closeCode).toBe(CLOSE_CODES.songDeleted);
  });

  it('a render deletes its export, so that it cannot be published again', async () => {
    const song = await startSong(server);

    await run('take-down', 'render', (await publishRender(song)).id);

    expect((await song.creator.get(`${song.path}/exports`)).json().exports).toEqual([]);
  });

  it('a sample removes its file even though a song uses it', async () => {
    const { creator, id } = await startSong(server);
    const sample = await uploadSample(creator, { shared: true });
    await addTrack(creator, id, sample.id);

    await run('take-down', 'sample', sample.id);

    await expect.poll(() => server.dependencies.storage.list(`samples/${creator.id}`)).toEqual([]);
  });

  it('a person deletes their account', async () => {
    const spammer = await server.signUp('spammer');

    await run('take-down', 'person', spammer.id);

    expect((await spammer.get('/me')).statusCode).toBe(401);
  });

  it('does nothing when the id is of another kind', async () => {
    expect(await run('take-down', 'song', reporter.id)).toBe(`There is no song ${reporter.id}.`);
  });
});

it('explains its usage when it gets no command', async () => {
  expect(await moderate(server.dependencies, [])).toEqual({
    succeeded: false,
    output: expect.stringContaining('Usage'),
  });
});
