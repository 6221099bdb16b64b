export * from './limits.ts';
export * from './pcm.ts';
export * from './peaks.ts';
export * from './readWav.ts';
export * from './wavRefusal.ts';
export * from './writeWav.ts';
