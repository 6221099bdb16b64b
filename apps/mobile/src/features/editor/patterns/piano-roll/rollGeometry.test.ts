import { createNote, updateSampler, type Song } from '@stepjam/core/song';
import { BASS, bassAt, songWith } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { trackIn } from '../../../../../test/strokes.ts';
import {
  bottomPitchAt,
  homePitch,
  pitchesInView,
  pitchRevealing,
  rollPitches,
  rollView,
} from './rollGeometry.ts';

const ON_A_PHONE = { width: 352, height: 370 };

function viewOf(song: Song, bottomPitch: number) {
  const pitches = rollPitches(trackIn(song, BASS));
  return rollView(pitches, bottomPitch, { firstStep: 0, stepCount: 8 }, ON_A_PHONE);
}

test('the rows are the pitches of the root and mode', () => {
  const song = songWith(updateSampler(BASS, { rootNote: 62, mode: 'lydian' }));

  expect(pitchesInView(viewOf(song, 62))).toEqual([74, 73, 71, 69, 68, 66, 64, 62]);
});

test('a note left outside the scale gets a row, and the bottom row stays put', () => {
  const song = songWith(createNote(bassAt(0, 61)));

  expect(pitchesInView(viewOf(song, 60)).slice(-3)).toEqual([62, 61, 60]);
});

test('a cell is at least 44 points each way', () => {
  const { width, height } = viewOf(songWith(), 60).grid.cellSize;

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('scrolling stops at the highest pitch', () => {
  const bottomPitch = bottomPitchAt(viewOf(songWith(), 60), -50);

  expect(pitchesInView(viewOf(songWith(), bottomPitch))[0]).toBe(127);
});

test('scrolling stops at the lowest pitch', () => {
  expect(bottomPitchAt(viewOf(songWith(), 60), 500)).toBe(0);
});

test('an empty roll opens on the root nearest to the recorded pitch', () => {
  const { sampler } = trackIn(songWith(updateSampler(BASS, { rootNote: 69 })), BASS);

  expect(homePitch(sampler, 36)).toBe(33);
});

test('notes out of view are shown from the lowest up', () => {
  const song = songWith(createNote(bassAt(0, 43)), createNote(bassAt(4, 39)));

  expect(pitchRevealing(trackIn(song, BASS), viewOf(song, 60))).toBe(39);
});

test('a view that shows every note is left where it is', () => {
  const song = songWith(createNote(bassAt(0, 67)));

  expect(pitchRevealing(trackIn(song, BASS), viewOf(song, 60))).toBeUndefined();
});
