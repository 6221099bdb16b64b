import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';

import { App } from './src/app/App.tsx';
import { createHiddenPages } from './src/device/hiddenPages.tsx';
import { startMonitoring } from './src/device/monitoring.ts';
import { createServices } from './src/device/services.ts';
import { readSettings } from './src/device/settings.ts';

const settings = readSettings();
startMonitoring(settings.sentryDsn);

const { openPage, PageHost } = createHiddenPages();
const services = createServices(settings.serverUrl, openPage);

registerRootComponent(() =>
  createElement(Fragment, null, createElement(PageHost), createElement(App, { services })),
);
