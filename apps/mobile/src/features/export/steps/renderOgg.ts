import { MUSESCORE_CREDIT } from '@stepjam/core/api/library';
import type { Song } from '@stepjam/core/song';
import { err, type Result } from 'neverthrow';

import type { AudioEngine } from '../../../audio/ports.ts';
import { heardSamplers, loadSounds } from '../../../audio/render/loadSounds.ts';
import { type RenderedSong, renderSong } from '../../../audio/render/renderSong.ts';
import type { SampleBank } from '../../../audio/samples/sampleBank.ts';
import type { OpenPage } from '../../../services/openPage.ts';
import { openOggEncoder } from '../encoder/oggEncoder.ts';
import type { Tags } from '../encoder/tags.ts';
import { type ExportFailure, toExportFailure } from '../failure.ts';
import type { Progress } from './progress.ts';

/** A public song can have any number of people in it. */
const MAX_NAMED_ARTISTS = 20;

interface RenderDependencies {
  engine: AudioEngine;
  samples: SampleBank;
  openPage: OpenPage;
}

interface RenderRequest extends Progress {
  song: Song;
  artists: readonly string[];
  write: (bytes: Uint8Array<ArrayBuffer>) => void;
}

/** Renders a song into a tagged Ogg Vorbis stream. Each chunk waits until the last is written. */
export async function renderOgg(
  dependencies: RenderDependencies,
  { song, artists, write, signal, onProgress }: RenderRequest,
): Promise<Result<RenderedSong, ExportFailure>> {
  const tags = await tagsOf(song, artists, dependencies.samples);
  if (tags.isErr()) return err(tags.error);
  if (signal.aborted) return err({ code: 'cancelled' });

  const encoder = openOggEncoder(dependencies.openPage, tags.value, write);
  signal.addEventListener('abort', encoder.close);

  try {
    await encoder.ready;
    const listener = { signal, onProgress, onChunk: encoder.encode };
    const rendered = await renderSong(song, dependencies, listener);
    if (rendered.isOk()) await encoder.finish();

    return rendered.mapErr((failure) =>
      failure.code === 'render_failed' ? toExportFailure(failure.cause) : failure,
    );
  } catch (cause) {
    return err(toExportFailure(cause));
  } finally {
    encoder.close();
  }
}

/** Tags open the file, so the sounds are loaded first, to see whether one asks for a credit. */
async function tagsOf(
  song: Song,
  artists: readonly string[],
  bank: SampleBank,
): Promise<Result<Tags, ExportFailure>> {
  const heard = heardSamplers(song);
  const loaded = await loadSounds(song, heard, bank);

  return loaded.map((sounds) => {
    const origins = heard.map(({ sampleId }) => sampleId && sounds.get(sampleId)?.sample.origin);

    return {
      TITLE: song.settings.title,
      ARTIST: artists.slice(0, MAX_NAMED_ARTISTS).join(', '),
      BPM: String(song.settings.bpm),
      ENCODER: 'Stepjam',
      ...(origins.includes('musescore') && { COMMENT: MUSESCORE_CREDIT }),
    };
  });
}
