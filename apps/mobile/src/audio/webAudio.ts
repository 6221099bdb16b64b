// The part of Web Audio that the app uses. The phone's library, browsers and node-web-audio-api
// all fit it, though none of them fits another's own types.

export interface Param {
  value: number;
  setValueAtTime(value: number, seconds: number): unknown;
  linearRampToValueAtTime(value: number, seconds: number): unknown;
  cancelAndHoldAtTime(seconds: number): unknown;
}

/** A destination is typed loosely because each engine takes only its own class of node. */
export interface AudioNode {
  connect(destination: object): unknown;
  disconnect(destination?: object): void;
}

export interface AudioBuffer {
  readonly length: number;
  readonly numberOfChannels: number;
  getChannelData(channel: number): Float32Array<ArrayBuffer>;
  copyToChannel(samples: Float32Array<ArrayBuffer>, channel: number): void;
}

export interface Gain extends AudioNode {
  readonly gain: Param;
}

export interface Delay extends AudioNode {
  readonly delayTime: Param;
}

interface NodeOptions {
  channelCount?: number;
  channelCountMode?: 'explicit';
}

export interface GainOptions extends NodeOptions {
  gain: number;
}

export interface DelayOptions extends NodeOptions {
  delayTime: number;
  maxDelayTime: number;
}

export interface BiquadFilter extends AudioNode {
  type: string;
  readonly frequency: Param;
  readonly Q: Param;
}

export interface Source extends AudioNode {
  start(seconds?: number): void;
  stop(seconds?: number): void;
}

export interface BufferSource extends Source {
  buffer: AudioBuffer | null;
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  readonly detune: Param;
  start(seconds?: number, offsetSeconds?: number): void;
}

export interface Context {
  readonly currentTime: number;
  readonly destination: AudioNode;
  /** Stands for `new GainNode(context, options)`. */
  createGainWith(options: GainOptions): Gain;
  /** Stands for `new DelayNode(context, options)`. */
  createDelayWith(options: DelayOptions): Delay;
  createBiquadFilter(): BiquadFilter;
  createBuffer(channels: number, frames: number, sampleRate: number): AudioBuffer;
  createBufferSource(): BufferSource;
  createConstantSource(): Source & { readonly offset: Param };
  createStereoPanner(): AudioNode & { readonly pan: Param };
  createWaveShaper(): AudioNode & { curve: Float32Array | null };
}
