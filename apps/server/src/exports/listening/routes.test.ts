import { MUSESCORE_CREDIT } from '@stepjam/core/api/library';
import { describe, expect, it } from 'vitest';

import { addTrack, OGG, publishExport } from '../../../test/media.ts';
import { inviteFriend, startSong } from '../../../test/songs.ts';
import { useTestServer } from '../../../test/testServer.ts';

const server = useTestServer();

async function publish(song) {
  const { id, publicUrl } = await publishExport(song.creator, song.id);
  const { body: html } = await server.anonymous.get(publicUrl);
  const [, audioUrl] = /<audio src="([^"]+)"/.exec(html);

  return {
    html,
    publicUrl,
    audioUrl,
    setPublished: (published) => song.creator.put(`/exports/${id}/publication`, { published }),
    statuses: () =>
      Promise.all(
        [publicUrl, audioUrl].map(async (url) => (await server.anonymous.get(url)).statusCode),
      ),
  };
}

describe('the page', () => {
  it('gives the OGG to someone without an account', async () => {
    const { audioUrl } = await publish(await startSong(server));

    const reply = await server.anonymous.get(audioUrl);

    expect(reply.headers['content-type']).toBe('audio/ogg');
    expect(reply.rawPayload).toEqual(OGG);
  });

  it('names those who had joined by the time of the export', async () => {
    const song = await startSong(server);
    await inviteFriend(server, song);
    const { publicUrl } = await publish(song);
    await inviteFriend(server, song);

    expect((await server.anonymous.get(publicUrl)).body).toContain('>By creator and friend<');
  });

  it('speaks Italian to an Italian browser', async () => {
    const { publicUrl } = await publish(await startSong(server));

    const { body } = await server.anonymous.request({
      url: publicUrl,
      headers: { 'accept-language': 'it-IT,it;q=0.9' },
    });

    expect(body).toContain('>Scarica<');
  });

  it('gives chat apps a preview picture that is there', async () => {
    const { html } = await publish(await startSong(server));
    const [, imageUrl] = /property="og:image" content="([^"]+)"/.exec(html);

    expect((await server.anonymous.get(imageUrl)).headers['content-type']).toBe('image/png');
  });

  it('offers to open a public song in the app', async () => {
    const song = await startSong(server, 'public');

    expect((await publish(song)).html).toContain(`/song/${song.id}">Open in the app<`);
  });

  it("holds neither a private song's id nor its creator's id or address", async () => {
    const song = await startSong(server);

    const { html } = await publish(song);

    expect(
      [song.id, song.creator.id, song.creator.email].filter((secret) => html.includes(secret)),
    ).toEqual([]);
  });

  it('keeps markup in a title or a name as text', async () => {
    const song = await startSong(server);
    await song.creator.put(`${song.path}/fields`, { title: '"></title><b>Loud</b>' });
    await song.creator.patch('/me', { displayName: '"><b>Louder</b>' });

    const { html } = await publish(song);

    expect(html).toContain('&lt;b>Loud');
    expect(html).not.toContain('<b>');
  });

  it('credits MuseScore only where the song uses its sounds', async () => {
    const song = await startSong(server);
    const { samples } = (await song.creator.get('/samples?source=builtin')).json();
    expect((await publish(song)).html).not.toContain(MUSESCORE_CREDIT);

    await addTrack(song.creator, song.id, samples.find(({ origin }) => origin === 'musescore').id);

    expect((await publish(song)).html).toContain(MUSESCORE_CREDIT);
  });

  it('explains itself when a link was cut short', async () => {
    const reply = await server.anonymous.get('/listen/3f2a');

    expect([reply.statusCode, reply.body]).toEqual([
      404,
      expect.stringContaining('the link is incomplete'),
    ]);
  });
});

describe('the page and its file', () => {
  it('stay at their address when publishing is repeated', async () => {
    const { setPublished, statuses } = await publish(await startSong(server));

    await setPublished(true);

    expect(await statuses()).toEqual([200, 200]);
  });

  it('are gone after unpublishing', async () => {
    const { setPublished, statuses } = await publish(await startSong(server));

    await setPublished(false);

    expect(await statuses()).toEqual([404, 404]);
  });

  it('stay gone when the export is published anew', async () => {
    const { setPublished, statuses } = await publish(await startSong(server));
    await setPublished(false);

    await setPublished(true);

    expect(await statuses()).toEqual([404, 404]);
  });

  it('are gone as soon as the song is deleted', async () => {
    const song = await startSong(server);
    const { statuses } = await publish(song);

    await song.creator.delete(song.path);

    expect(await statuses()).toEqual([404, 404]);
  });
});
