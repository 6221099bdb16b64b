export const player = {
  failed: 'Can’t play that right now. You may be offline, or on a call.',
};
