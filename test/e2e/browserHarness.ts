import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../../scripts/launchChromium';
import { type PreviewOptions, PreviewPage } from '../../scripts/PreviewPage';

/** Registers hooks that launch Chromium and fail a test on an uncaught page error. */
export function setUpBrowser() {
  let browser: Browser;
  const openApps: PreviewPage[] = [];

  before(async () => void (browser = await launchChromium()));
  after(() => browser.close());
  afterEach(async () => {
    for (const { page, errors } of openApps.splice(0)) {
      await page.close();
      assert.deepEqual(errors, []);
    }
  });

  return async function openApp(options?: PreviewOptions) {
    const app = await PreviewPage.openApp(browser, options);
    openApps.push(app);
    return app;
  };
}

export async function completeOnboarding(app: PreviewPage, name: string) {
  await app.enterCode('1234');
  await app.enterCode('1234');
  await app.enterText('Name', name);
  await app.pressControl('Save');
}

export async function assertVisible(app: PreviewPage, buttonName: string | RegExp) {
  await app.getControl(buttonName).waitFor();
}
