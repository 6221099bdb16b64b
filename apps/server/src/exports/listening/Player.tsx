import type { Language } from '@stepjam/core/api/auth';
import type { VNode } from 'preact';

import { WORDING } from './wording.ts';

interface PlayerProps {
  language: Language;
  audioUrl: string;
  durationMs: number;
}

/** player.js brings it to life. Without scripts, the browser's own controls show instead. */
export function Player({ language, audioUrl, durationMs }: PlayerProps): VNode {
  const words = WORDING[language];

  return (
    <>
      <audio src={audioUrl} preload="metadata" controls />

      <div class="player">
        <button type="button" class="button main">
          <svg class="play" viewBox="0 0 24 24" role="img" aria-label={words.play}>
            <path d="M8 5v14l11-7z" />
          </svg>
          <svg class="pause" viewBox="0 0 24 24" role="img" aria-label={words.pause}>
            <path d="M7 5h2v14H7zM15 5h2v14h-2z" />
          </svg>
        </button>
        <input
          type="range"
          min={0}
          max={durationMs / 1000}
          step="any"
          value={0}
          aria-label={words.position}
        />
        <span class="elapsed quiet" />
        <span class="duration quiet" />
      </div>

      <p class="failure" role="alert" hidden>
        {words.cannotPlay}
      </p>
    </>
  );
}
