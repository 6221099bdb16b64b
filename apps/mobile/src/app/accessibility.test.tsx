import { perform, tap, type } from '../../test/actions.ts';
import { frameAt, peakOf } from '../../test/audio/measure.ts';
import { exportSong, openExport, shareFile } from '../../test/exportScreen.ts';
import { decodeOgg } from '../../test/ogg.ts';
import { createPerson } from '../../test/person.ts';
import { launchApp } from '../../test/phone.tsx';

const STEP_SECONDS = 0.125;

/** Pattern 1 opens with a kick. Pattern 2 is silent until a bass note on its step 5. */
async function makeTwoPatterns() {
  await tap('Create your first song');
  await type('Title', 'By ear');
  await tap('Create song');
  await tap('Add the Boom Bap kit');

  await perform('Step 1', 'activate');
  await perform('Step 1', 'longpress');
  await perform('Pitch offset', 'increment');
  await tap('Close');

  await tap('Pattern 2');
  await tap('Upright Bass');
  await perform('C2, step 5', 'activate');
}

async function arrangeSecondPatternFirst() {
  await tap('Arranger');
  await tap('Pattern 1');
  await tap('Pattern 2');
  await perform('Slot 2', 'moveEarlier');
}

async function raiseBass() {
  await tap('Mixer');
  await perform('Volume of Upright Bass', 'increment');
}

test('a beat is made, arranged and exported by accessible names and actions alone', async () => {
  const phone = launchApp({ signedInAs: await createPerson('Creator') });

  await makeTwoPatterns();
  await arrangeSecondPatternFirst();
  await raiseBass();
  await openExport();
  await exportSong();

  const file = await shareFile(phone);
  const { left } = await decodeOgg(node.OggVorbisDecoder, await file.read());
  const soundsAt = (step: number) =>
    peakOf(left.slice(frameAt(step * STEP_SECONDS), frameAt((step + 1) * STEP_SECONDS))) > 0.05;

  expect({
    opening: soundsAt(0),
    bass: soundsAt(4),
    gap: soundsAt(14),
    kick: soundsAt(16),
  }).toEqual({ opening: false, bass: true, gap: false, kick: true });
});
