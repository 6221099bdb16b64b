import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/app/App.tsx';
import { startMonitoring } from './src/device/monitoring.ts';
import { createServices } from './src/device/services.ts';
import { readSettings } from './src/device/settings.ts';

const settings = readSettings();
startMonitoring(settings.sentryDsn);

const services = createServices(settings.serverUrl);
registerRootComponent(() => createElement(App, { services }));
