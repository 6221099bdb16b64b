/** Something that sounds on the live context. The speaker drives one at a time. */
export interface Playback {
  /** Called about 40 times a second. */
  tick(): void;
  /** True once even its echoes have died away. */
  isOver(): boolean;
  /** Starts a quick fade. No tick follows. */
  stop(): void;
  /** Lets go of its nodes, a moment after `stop`. */
  dispose(): void;
}
