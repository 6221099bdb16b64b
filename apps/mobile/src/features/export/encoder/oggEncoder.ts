import { SAMPLE_RATE } from '@stepjam/core/music';

import type { PcmChunk } from '../../../audio/render/streamChunks.ts';
import type { OpenPage } from '../../../services/openPage.ts';
import { fromBase64, toBase64 } from './base64.ts';
import { connect } from './connection.ts';
import type { EncoderRequest } from './encoderPage.ts';
import { type Tags, withTags } from './tags.ts';

/** Half a megabyte a message, so that a tap on Cancel never waits long. */
const MESSAGE_FRAMES = SAMPLE_RATE;

/** Its promises reject with an `EncodingError`. */
export interface OggEncoder {
  ready: Promise<unknown>;
  /** Resolves once all of the chunk has been encoded and written. */
  encode(chunk: PcmChunk): Promise<void>;
  /** Writes the end of the stream. */
  finish(): Promise<void>;
  close(): void;
}

/** Encodes to Ogg Vorbis in a hidden page, and hands the file to `write` piece by piece. */
export function openOggEncoder(
  openPage: OpenPage,
  tags: Tags,
  write: (bytes: Uint8Array<ArrayBuffer>) => void,
): OggEncoder {
  const { ready, ask, close } = connect(openPage);
  let isOpening = true;

  async function writeAnswerTo(request: EncoderRequest): Promise<void> {
    const bytes = fromBase64(await ask(request));

    write(isOpening ? withTags(bytes, tags) : bytes);
    isOpening = false;
  }

  return {
    ready,
    close,
    finish: () => writeAnswerTo({ type: 'finish' }),

    async encode({ left, right }) {
      for (let start = 0; start < left.length; start += MESSAGE_FRAMES) {
        await writeAnswerTo({
          type: 'encode',
          left: toBase64(left.subarray(start, start + MESSAGE_FRAMES)),
          right: toBase64(right.subarray(start, start + MESSAGE_FRAMES)),
        });
      }
    },
  };
}
