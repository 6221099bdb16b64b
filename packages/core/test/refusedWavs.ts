import type { WavRefusal } from '../src/samples/wavRefusal.ts';
import {
  chunk,
  dataChunk,
  extensibleWav,
  formatChunk,
  join,
  plainWav,
  toneFormat,
  wave,
  zeros,
} from './wavParts.ts';

const FLOAT_TAG = 3;

export const MP3_FILE = join('ID3\x04', zeros(6), '\xff\xfb\x50\xc4', zeros(204));

function taggedWav(tag: number, bitDepth: number): Uint8Array {
  const format = formatChunk(toneFormat(44_100, bitDepth, 1), { tag, extension: zeros(2) });
  return wave([format, chunk('data', zeros(2048))]);
}

/** Files that people offer as samples, each of which breaks one rule. */
export const REFUSED_WAVS: { name: string; file: Uint8Array; refusal: WavRefusal }[] = [
  {
    name: '32-bit float',
    file: taggedWav(FLOAT_TAG, 32),
    refusal: { reason: 'float', bitDepth: 32 },
  },
  {
    name: 'extensible 32-bit float',
    file: extensibleWav(toneFormat(48_000, 32, 1), FLOAT_TAG),
    refusal: { reason: 'float', bitDepth: 32 },
  },
  {
    name: '32-bit integers',
    file: extensibleWav(toneFormat(44_100, 32, 1)),
    refusal: { reason: 'bits', bitDepth: 32 },
  },
  {
    name: '8-bit audio',
    file: plainWav(toneFormat(44_100, 8, 1)),
    refusal: { reason: 'bits', bitDepth: 8 },
  },
  {
    name: '96 kHz',
    file: plainWav(toneFormat(96_000, 24, 1)),
    refusal: { reason: 'rate', sampleRateHz: 96_000 },
  },
  {
    name: '22.05 kHz',
    file: plainWav(toneFormat(22_050, 16, 1)),
    refusal: { reason: 'rate', sampleRateHz: 22_050 },
  },
  {
    name: 'a 5.1 mix',
    file: extensibleWav(toneFormat(48_000, 16, 6)),
    refusal: { reason: 'channels', channelCount: 6 },
  },
  {
    name: 'IMA ADPCM',
    file: taggedWav(0x11, 4),
    refusal: { reason: 'compressed', codec: 'ADPCM' },
  },
  { name: 'µ-law', file: taggedWav(0x07, 8), refusal: { reason: 'compressed', codec: 'µ-law' } },
  {
    name: 'Vorbis that claims 16 bits, from FL Studio',
    file: taggedWav(0x674f, 16),
    refusal: { reason: 'compressed', codec: 'Vorbis' },
  },
  { name: 'an MP3', file: MP3_FILE, refusal: { reason: 'not_wav', fileType: 'MP3' } },
  {
    name: 'an MP3 without tags',
    file: MP3_FILE.subarray(10),
    refusal: { reason: 'not_wav', fileType: 'MP3' },
  },
  {
    name: 'an AIFF',
    file: join('FORM', zeros(4), 'AIFFCOMM', zeros(100)),
    refusal: { reason: 'not_wav', fileType: 'AIFF' },
  },
  { name: 'a text file', file: join('Shopping list'), refusal: { reason: 'not_wav' } },
  {
    name: 'audio without a format',
    file: wave([dataChunk(toneFormat(44_100, 16, 1))]),
    refusal: { reason: 'damaged' },
  },
  { name: 'a file of no bytes', file: zeros(0), refusal: { reason: 'empty' } },
  {
    name: 'a header without audio',
    file: plainWav({ ...toneFormat(44_100, 16, 1), frameCount: 0 }),
    refusal: { reason: 'empty' },
  },
];
