import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import './src/phone.css';
import { services } from './src/services.ts';

async function start(): Promise<void> {
  // Skia's modules use CanvasKit as they load, so the app is imported after it.
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  const { App } = await import('@stepjam/mobile/src/app/App.tsx');

  registerRootComponent(() => createElement(App, { services }));
}

void start();
