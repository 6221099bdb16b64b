// The entry of an end-to-end build: the phone's own services, but for two that Detox cannot reach.
import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';

import { App } from '../../src/app/App.tsx';
import { createHiddenPages } from '../../src/device/hiddenPages.tsx';
import { createServices } from '../../src/device/services.ts';
import { readSettings } from '../../src/device/settings.ts';
import { pickOfferedFile, reportingLinks } from './systemSheets.ts';

const { openPage, PageHost } = createHiddenPages();
const phone = createServices(readSettings().serverUrl, openPage);
const services = { ...phone, pickFile: pickOfferedFile, sharing: reportingLinks(phone.sharing) };

registerRootComponent(() =>
  createElement(Fragment, null, createElement(PageHost), createElement(App, { services })),
);
