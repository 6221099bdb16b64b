import { test as base, type BrowserContext, type Page } from '@playwright/test';
import { SIGN_IN_KEY, type SignIn } from '@stepjam/mobile/src/account/session.ts';
import { serverUrl } from '@stepjam/mobile/test/server.ts';

type OpenPhone = (launch?: { signedInAs?: SignIn; link?: string }) => Promise<Page>;

export const test = base.extend<{ openPhone: OpenPhone }>({
  /** Each call starts the app on another phone, with storage of its own. */
  async openPhone({ browser, baseURL }, provide) {
    const phones: BrowserContext[] = [];

    await provide(async ({ signedInAs, link = '' } = {}) => {
      const localStorage = signedInAs
        ? [{ name: SIGN_IN_KEY, value: JSON.stringify(signedInAs) }]
        : [];
      const phone = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: String(baseURL), localStorage }] },
      });
      phones.push(phone);

      const page = await phone.newPage();
      await page.goto(`/?server=${serverUrl}#${link}`);
      return page;
    });

    await Promise.all(phones.map((phone) => phone.close()));
  },
});
