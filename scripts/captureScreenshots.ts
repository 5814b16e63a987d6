import path from 'node:path';
import type { Browser } from 'playwright-core';

import { createI18n } from '../src/i18n/createI18n';
import { captureFailures } from './failureFlow';
import { launchChromium } from './launchChromium';
import { type PreviewOptions, PreviewPage } from './PreviewPage';
import { captureDemoFamily, captureFirstLaunch } from './screenshotFlows';

// Usage: npm run screenshots [-- <variant>...]

const VARIANTS: Record<string, PreviewOptions> = {
  light: { deviceScaleFactor: 2 },
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  'small-dark': { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
  'large-text': { fontScale: 2 },
  german: { locale: 'de-DE' },
  french: { locale: 'fr-FR' },
  spanish: { locale: 'es-ES' },
  tablet: { viewport: { width: 820, height: 1180 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 } },
};
const FLOWS = [
  { query: '', runFlow: captureFirstLaunch },
  { query: '?demo', runFlow: captureDemoFamily },
  { query: '?demo', runFlow: captureFailures },
];
const README_SCREEN_NAMES = ['members', 'today', 'calendar', 'goals', 'parents'];
const PROJECT_ROOT = path.join(__dirname, '..');
const ANIMATION_DURATION_MS = 800;

async function captureVariant(browser: Browser, variantName: string): Promise<void> {
  const options = VARIANTS[variantName];
  if (!options)
    throw new Error(
      `Unknown variant ${variantName}; expected one of ${Object.keys(VARIANTS).join(', ')}`,
    );
  const { t } = createI18n(options.locale ?? 'en');

  for (const { query, runFlow } of FLOWS) {
    const app = await PreviewPage.openApp(browser, { ...options, query });

    async function captureScreen(name: string): Promise<void> {
      await app.page.waitForTimeout(ANIMATION_DURATION_MS);
      await app.page.screenshot({
        path: path.join(PROJECT_ROOT, 'screenshots', variantName, `${name}.png`),
      });
      if (variantName === 'light' && README_SCREEN_NAMES.includes(name)) {
        await app.page.screenshot({
          path: path.join(PROJECT_ROOT, 'docs', 'images', `${name}.png`),
        });
      }
    }

    await runFlow({ app, t, captureScreen });
    await app.page.close();
    if (app.errors.length > 0)
      throw new AggregateError(app.errors, `Variant ${variantName} had page errors`);
  }
  console.log(`Wrote screenshots/${variantName}`);
}

async function captureScreenshots(variantNames: string[]): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const variantName of variantNames) await captureVariant(browser, variantName);
  } finally {
    await browser.close();
  }
}

const requestedNames = process.argv.slice(2);
void captureScreenshots(requestedNames.length > 0 ? requestedNames : Object.keys(VARIANTS));
