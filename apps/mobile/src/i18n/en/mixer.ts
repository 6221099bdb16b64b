export const mixer = {
  stripHint: 'Shows its pan and sends',
  silent: 'Not heard',
  muted: { letter: 'M', label: 'Mute {{track}}' },
  solo: { letter: 'S', label: 'Solo {{track}}' },
  master: 'Master',
  effects: {
    title: 'Effects',
    hint: 'One delay and one reverb serve the song. Raise a track’s sends to hear them.',
  },
  empty: {
    title: 'Nothing to mix yet',
    message: 'Each sampler you add gets a strip here.',
    action: 'Go to Patterns',
  },
};
