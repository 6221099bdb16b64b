import { installPhoneEngine } from './phoneEngine.ts';

installPhoneEngine();

// With react-native-worklets installed, the library starts a worklet runtime for every context,
// which Node cannot do. It does without if the version it reads while loading is too old.
jest.doMock('react-native-worklets/package.json', () => ({ version: '0.0.0' }), { virtual: true });
jest.requireActual('react-native-audio-api');
jest.dontMock('react-native-worklets/package.json');
