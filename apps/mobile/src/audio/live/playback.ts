/** Something that sounds on the live context. The speaker drives one at a time. */
export interface Playback {
  /** Called about 40 times a second. */
  tick(): void;
  /** True once even its echoes have died away. */
  isOver(): boolean;
  /**
   * Fades out and stops its sources. No tick follows. It stays connected, since the phone's engine
   * frees only the sources that it has seen finish and the delays that it has seen run dry.
   */
  stop(fadeFrames: number): void;
}
