import {
  admitVoices,
  advanceCursor,
  cutVoice,
  startCursor,
  voiceEndFrame,
  voicesOfStep,
  type FindRecording,
  type Sounding,
  type Voice,
} from '@stepjam/core/music';
import type { Song } from '@stepjam/core/song';

export interface SlotVoice {
  voice: Voice;
  slotIndex: number;
}

/**
 * The arrangement's voices as playback would sound them, earliest first. Each is given out only once
 * it has ended, so that its envelope includes any cut.
 */
export function* songVoices(song: Song, findRecording: FindRecording): Generator<SlotVoice> {
  const unsettled = new Map<Voice, SlotVoice>();
  let sounding: Sounding = [];

  function cut(voice: Voice, frame: number): void {
    const entry = unsettled.get(voice);
    const remainder = cutVoice(voice, frame);

    if (entry && remainder) entry.voice = remainder;
    else unsettled.delete(voice);
  }

  for (let at = startCursor(song, { fromSlot: 0 }, 0); at; at = advanceCursor(song, at)) {
    for (const [key, entry] of unsettled) {
      if (voiceEndFrame(entry.voice) > at.frame) break;

      unsettled.delete(key);
      yield entry;
    }

    const admitted = admitVoices(song, sounding, voicesOfStep(song, at, findRecording));
    sounding = admitted.sounding;

    for (const { voice, cuts } of admitted.entrances) {
      for (const earlier of cuts) cut(earlier, voice.startFrame);
      unsettled.set(voice, { voice, slotIndex: at.slot?.index ?? 0 });
    }
  }

  yield* unsettled.values();
}
