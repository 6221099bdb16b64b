const audio = document.querySelector('audio');
const player = document.querySelector('.player');
const position = player.querySelector('input');
const failure = document.querySelector('.failure');

function clock(seconds) {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

function draw() {
  player.classList.toggle('playing', !audio.paused && !audio.error);
  position.value = audio.currentTime;
  position.ariaValueText = clock(audio.currentTime);
  player.querySelector('.elapsed').textContent = clock(audio.currentTime);
  player.querySelector('.duration').textContent = clock(position.max);
  failure.hidden = !audio.error;
}

player.querySelector('button').addEventListener('click', () => {
  if (audio.error) audio.load();

  if (audio.paused) audio.play().catch(draw);
  else audio.pause();
});

position.addEventListener('input', () => {
  audio.currentTime = position.valueAsNumber;
  draw();
});

for (const event of ['play', 'pause', 'timeupdate', 'error']) audio.addEventListener(event, draw);
draw();
