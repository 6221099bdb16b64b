import type { AudioEngine, FilePlayback, LiveContext, OfflineContext } from './ports.ts';
import type { Context, Delay, DelayOptions, Gain, GainOptions } from './webAudio.ts';

type Factories = Pick<Context, 'createGainWith' | 'createDelayWith'>;
type Plain<Extended> = Omit<Extended, keyof Factories | 'playFile'>;

/** One implementation of Web Audio, in its own types. */
interface Implementation<Live, Offline> extends Pick<AudioEngine, 'decode'> {
  classes: {
    GainNode: new (context: NoInfer<Live | Offline>, options: GainOptions) => Gain;
    DelayNode: new (context: NoInfer<Live | Offline>, options: DelayOptions) => Delay;
  };
  createLiveContext: () => Live;
  createOfflineContext: (frames: number) => Offline;
  playFile: (context: Live, ogg: ArrayBuffer) => FilePlayback;
}

export function createEngine<
  Live extends Plain<LiveContext>,
  Offline extends Plain<OfflineContext>,
>(implementation: Implementation<Live, Offline>): AudioEngine {
  const { GainNode, DelayNode } = implementation.classes;
  let live: LiveContext | undefined;

  function withFactories<Own extends Live | Offline>(context: Own): Own & Factories {
    return Object.assign<Own, Factories>(context, {
      createGainWith: (options) => new GainNode(context, options),
      createDelayWith: (options) => new DelayNode(context, options),
    });
  }

  function createLiveContext(): LiveContext {
    const context = withFactories(implementation.createLiveContext());
    return Object.assign(context, {
      playFile: (ogg: ArrayBuffer) => implementation.playFile(context, ogg),
    });
  }

  return {
    liveContext: () => (live ??= createLiveContext()),
    createOfflineContext: (frames) => withFactories(implementation.createOfflineContext(frames)),
    decode: (file) => implementation.decode(file),
  };
}
