import {
  chunk,
  dataChunk,
  extensibleWav,
  formatChunk,
  join,
  plainWav,
  samplerChunk,
  tone,
  toneFormat,
  uint32,
  wave,
  zeros,
  type ToneFormat,
} from './wavParts.ts';

interface AcceptedLayout {
  name: string;
  format: ToneFormat;
  file: Uint8Array;
}

const MONO_16 = toneFormat(44_100, 16, 1);
const STEREO_16 = toneFormat(44_100, 16, 2);
const MONO_24 = toneFormat(48_000, 24, 1);
const STEREO_24 = toneFormat(48_000, 24, 2);
const ODD_SIZED = toneFormat(44_100, 24, 1);

const UNKNOWN_SIZE = 0xffff_ffff;
const TAGS = chunk('LIST', join('INFO', chunk('INAM', 'Caff\xe8 tone\0')));
const BROADCAST_NOTES = join('take 1, data and fmt notes', zeros(576));
const ODD_BROADCAST_NOTES = join(BROADCAST_NOTES, 'A=PCM\r\n');

function layout(
  name: string,
  format: ToneFormat,
  build: (format: ToneFormat) => Uint8Array,
): AcceptedLayout {
  return { name, format, file: build(format) };
}

/** The ways in which real tools lay out a valid sample. Each holds the tone of `toneAt`. */
export const ACCEPTED_WAV_LAYOUTS: AcceptedLayout[] = [
  layout('plain 16-bit mono', MONO_16, plainWav),
  layout('plain 16-bit stereo at 48 kHz', toneFormat(48_000, 16, 2), plainWav),
  layout('plain 24-bit stereo', toneFormat(44_100, 24, 2), plainWav),
  layout('extensible 24-bit, from ffmpeg or SoX', STEREO_24, extensibleWav),
  layout('an 18-byte format chunk, from Windows', STEREO_16, (format) =>
    wave([
      formatChunk(format, { extension: zeros(2) }),
      chunk('fact', uint32(format.frameCount)),
      dataChunk(format),
    ]),
  ),
  layout('a 20-byte format chunk', MONO_16, (format) =>
    wave([formatChunk(format, { extension: zeros(4) }), dataChunk(format)]),
  ),
  layout('junk before the format, from Cubase', STEREO_24, (format) =>
    wave([chunk('JUNK', zeros(28)), formatChunk(format), dataChunk(format)]),
  ),
  layout('notes that say "data" and "fmt ", from a field recorder', MONO_24, (format) =>
    wave([
      chunk('bext', BROADCAST_NOTES),
      chunk('iXML', '<BWFXML/>'),
      formatChunk(format),
      dataChunk(format),
    ]),
  ),
  layout('private chunks on both sides, from Pro Tools', MONO_24, (format) =>
    wave([
      chunk('JUNK', zeros(92)),
      chunk('bext', BROADCAST_NOTES),
      formatChunk(format, { extension: zeros(24) }),
      chunk('minf', zeros(16)),
      chunk('elm1', zeros(15_542)),
      dataChunk(format),
      chunk('regn', zeros(92)),
      chunk('umid', zeros(24)),
    ]),
  ),
  layout('filler up to byte 4096, from Apple recorders', MONO_16, (format) =>
    wave([
      chunk('JUNK', zeros(28)),
      formatChunk(format),
      chunk('FLLR', zeros(4008)),
      dataChunk(format),
    ]),
  ),
  layout('Latin-1 tags before the audio', STEREO_16, (format) =>
    wave([formatChunk(format), TAGS, dataChunk(format)]),
  ),
  layout('tags and ID3 after the audio, from Audacity', STEREO_16, (format) =>
    plainWav(format, TAGS, chunk('id3 ', join('ID3', zeros(22)))),
  ),
  layout('the chunks of a sample pack', STEREO_16, (format) =>
    plainWav(
      format,
      samplerChunk(69),
      chunk('inst', zeros(7)),
      chunk('acid', zeros(24)),
      chunk('cue ', join(zeros(12), 'data', zeros(12))),
    ),
  ),
  layout('an odd-sized chunk before the audio', MONO_16, (format) =>
    wave([formatChunk(format), chunk('bext', ODD_BROADCAST_NOTES), dataChunk(format)]),
  ),
  layout('an odd-sized chunk before the audio, without its pad byte', MONO_16, (format) =>
    wave([
      formatChunk(format),
      chunk('bext', ODD_BROADCAST_NOTES, { isPadded: false }),
      dataChunk(format),
    ]),
  ),
  layout('odd-sized audio', ODD_SIZED, (format) => plainWav(format, TAGS)),
  layout('odd-sized audio without its pad byte', ODD_SIZED, (format) =>
    wave([formatChunk(format), dataChunk(format, { isPadded: false })]),
  ),
  layout('odd-sized audio without its pad byte, then tags', ODD_SIZED, (format) =>
    wave([formatChunk(format), dataChunk(format, { isPadded: false }), TAGS]),
  ),
  layout('sizes left open, from ffmpeg writing to a pipe', STEREO_16, (format) =>
    wave(
      [formatChunk(format), TAGS, dataChunk(format, { statedSize: UNKNOWN_SIZE })],
      UNKNOWN_SIZE,
    ),
  ),
  layout('sizes left open, from SoX writing to a pipe', MONO_16, (format) =>
    wave([formatChunk(format), dataChunk(format, { statedSize: 0x7fff_f000 })], 0x7fff_f024),
  ),
  layout('sizes left at zero, from a recorder that was stopped', MONO_16, (format) =>
    wave([formatChunk(format), dataChunk(format, { statedSize: 0 })], 0),
  ),
  layout('a copy that lost its end', STEREO_16, (format) =>
    plainWav({ ...format, frameCount: format.frameCount + 500 }).slice(0, plainWav(format).length),
  ),
  layout('RF64', STEREO_16, (format) => {
    const audioBytes = tone(format).length;
    const sizes = [audioBytes + TAGS.length + 72, 0, audioBytes, 0, format.frameCount, 0, 0];
    const header = join(
      'RF64',
      uint32(UNKNOWN_SIZE),
      'WAVE',
      chunk('ds64', join(...sizes.map(uint32))),
    );
    return join(header, formatChunk(format), dataChunk(format, { statedSize: UNKNOWN_SIZE }), TAGS);
  }),
  layout('a RIFF size that is too big', MONO_16, (format) =>
    wave([formatChunk(format), dataChunk(format)], plainWav(format).length),
  ),
  layout('a RIFF size that is too small', MONO_16, (format) =>
    wave([formatChunk(format), dataChunk(format)], plainWav(format).length - 16),
  ),
  layout('an ID3v1 tag after the end', MONO_16, (format) =>
    join(plainWav(format), 'TAGTone', zeros(121)),
  ),
  layout('zeros up to a disk sector', MONO_16, (format) => join(plainWav(format), zeros(154))),
];
