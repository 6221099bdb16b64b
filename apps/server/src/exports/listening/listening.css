.cover {
  display: grid;
  grid-template-columns: repeat(16, 1fr);
  gap: 6px 4px;
  aspect-ratio: 5 / 4;
  width: 100%;
  max-height: 32dvh;
  margin-bottom: 8px;
  padding: 18px;
  border-radius: 24px;
  background: var(--panel);
}

.cover span {
  border-radius: 5px;
  background: var(--raised);
}

hgroup {
  display: grid;
  gap: 4px;
}

h1 {
  font-size: clamp(1.25rem, 7vw, 1.875rem);
}

.row > .button {
  flex: auto;
}

audio {
  width: 100%;
}

.player {
  display: none;
  grid-template-columns: 68px 1fr 1fr;
  align-items: center;
  column-gap: 16px;
  margin-block: 4px 8px;
  font-size: 0.875rem;
}

@media (scripting: enabled) {
  audio {
    display: none;
  }

  .player {
    display: grid;
  }
}

.player button {
  grid-row: span 2;
  height: 68px;
  padding: 0;
  border-radius: 50%;
}

.player svg {
  width: 30px;
  fill: currentColor;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linejoin: round;
}

.player.playing .play,
.player:not(.playing) .pause {
  display: none;
}

.player input {
  grid-column: span 2;
  width: 100%;
  height: 44px;
  accent-color: var(--accent);
}

.duration {
  text-align: end;
}

.failure {
  color: var(--danger);
}
