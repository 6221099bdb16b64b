import { openBooth, record } from '../../../test/audio/booth.ts';
import { between, decibels, difference, energyOf, peakOf } from '../../../test/audio/measure.ts';
import { CLICK } from '../../../test/audio/samples.ts';
import { drum, hit, settings, songOf } from '../../../test/audio/songs.ts';

function clickInRoom(reverbSize: number, reverbSend = 1) {
  return songOf(CLICK, settings({ reverbSize }), drum({ reverbSend }), hit(0));
}

function decibelsAt(sound: Float32Array, seconds: number) {
  return decibels(Math.sqrt(energyOf(between(sound, seconds, seconds + 0.1))));
}

describe('the reverb', () => {
  test('dies away steadily, to silence', async () => {
    const { left } = await record(clickInRoom(0.5), 1.9);
    const levels = [0.1, 0.3, 0.5, 0.7, 0.9, 1.1].map((seconds) => decibelsAt(left, seconds));
    const falls = levels.slice(1).map((level, index) => (levels[index] ?? NaN) - level);

    expect(Math.min(...falls)).toBeGreaterThan(6);
    expect(Math.max(...falls)).toBeLessThan(12);
    expect(peakOf(between(left, 1.5))).toBeLessThan(1e-6);
  });

  test('differs between left and right, at the same loudness', async () => {
    const sound = await record(clickInRoom(0.5), 1);
    const [left, right] = [between(sound.left, 0.01), between(sound.right, 0.01)];

    expect(energyOf(left) / energyOf(right)).toBeCloseTo(1, 0);
    expect(energyOf(difference(left, right))).toBeGreaterThan(energyOf(left));
  });

  test('follows the send', async () => {
    const full = await record(clickInRoom(0.5, 1), 0.3);
    const half = await record(clickInRoom(0.5, 0.5), 0.3);

    expect(decibelsAt(full.left, 0.1) - decibelsAt(half.left, 0.1)).toBeCloseTo(6, 1);
  });

  test('lasts longer once the room is made larger', async () => {
    const booth = await openBooth(2.7);
    await booth.play(clickInRoom(0.1));

    await booth.runUntil(1);
    booth.edit(settings({ reverbSize: 1 }));
    const { left } = await booth.finish();

    expect(decibelsAt(left, 2.4) - decibelsAt(left, 0.4)).toBeGreaterThan(25);
  });
});
