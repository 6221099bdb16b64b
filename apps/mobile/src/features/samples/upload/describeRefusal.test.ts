import { MAX_SAMPLE_BYTES } from '@stepjam/core/samples';
import { expect, test } from 'vitest';

import { createI18n } from '../../../i18n/createI18n.ts';
import { describeRefusal } from './describeRefusal.ts';
import type { FileRefusal } from './pickWav.ts';

const i18n = createI18n('en');

function textIn(language: string, refusal: FileRefusal) {
  const { title, message } = describeRefusal(i18n.getFixedT(language, 'samples'), refusal);
  return `${title}: ${message}`;
}

test.each<[FileRefusal, RegExp, RegExp]>([
  [{ reason: 'not_wav' }, /^WAV only: .*not a WAV/, /^Solo WAV: .*non è un file WAV/],
  [{ reason: 'not_wav', fileType: 'AIFF' }, /^WAV only: .*AIFF/, /^Solo WAV: .*AIFF/],
  [{ reason: 'compressed', codec: 'µ-law' }, /compressed with µ-law/, /compresso con µ-law/],
  [{ reason: 'float', bitDepth: 32 }, /32-bit float/, /32 bit float/],
  [{ reason: 'bits', bitDepth: 8 }, /is 8-bit/, /è a 8 bit/],
  [{ reason: 'rate', sampleRateHz: 44_101 }, /44,101 Hz/, /44\.101 Hz/],
  [{ reason: 'channels', channelCount: 6 }, /6 channels/, /6 canali/],
  [{ reason: 'too_long', durationMs: 30_001 }, /30\.1 seconds/, /30,1 secondi/],
  [{ reason: 'too_big', sizeBytes: MAX_SAMPLE_BYTES + 1 }, /10\.1 MB/, /10,1 MB/],
  [{ reason: 'empty' }, /^No audio/, /^Nessun audio/],
  [{ reason: 'damaged' }, /^Damaged file/, /^File danneggiato/],
  [{ reason: 'unreadable' }, /^Can’t open/, /^Impossibile aprire/],
])('%j is told with its cause and value in both languages', (refusal, english, italian) => {
  expect(textIn('en', refusal)).toMatch(english);
  expect(textIn('it', refusal)).toMatch(italian);
});
