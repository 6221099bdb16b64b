const { DetoxCircusEnvironment } = require('detox/runners/jest');

module.exports = class DeviceEnvironment extends DetoxCircusEnvironment {
  async setup() {
    await super.setup();

    // Loaded here because Jest's sandbox cannot load an ES module.
    const { OggVorbisDecoder } = await import('@wasm-audio-decoders/ogg-vorbis');
    this.global.OggVorbisDecoder = OggVorbisDecoder;
  }
};
