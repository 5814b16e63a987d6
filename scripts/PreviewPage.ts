import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser, BrowserContextOptions, FileChooser, Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

export interface PreviewOptions extends BrowserContextOptions {
  /** For example `?demo`. */
  query?: string;
  /** A running dev server. By default, the static build in dev/dist is served. */
  serverUrl?: string;
  /** Emulates the system's text size, which a browser lacks. */
  fontScale?: number;
}

const STATIC_URL = 'http://localhost';
const BUILD_DIRECTORY = path.join(__dirname, '..', 'dev', 'dist');
const START_TIME = '2027-01-21T18:42:05+01:00';
const ACTION_TIMEOUT_MS = 30_000;

/** Runs in the page. Emoji and tab labels have inline sizes and stay as they are, as on a phone. */
function scaleStyleSheetFonts(fontScale: number): void {
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style.getPropertyValue(property);
      // Mirrors AppText, which limits the scale of titles: 28 points and above, on lines of 34.
      const scale = parseFloat(value) >= 28 ? Math.min(fontScale, 1.4) : fontScale;
      if (value.endsWith('px')) rule.style.setProperty(property, `calc(${value} * ${scale})`);
    }
  }
}

async function serveStaticBuild(page: Page, fontScale: number): Promise<void> {
  await page.route(`${STATIC_URL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(BUILD_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    if (!filePath.endsWith('.js')) return route.fulfill({ path: filePath });
    // react-native-web reports a constant fontScale.
    const body = readFileSync(filePath, 'utf8').replaceAll(
      'fontScale:1,',
      `fontScale:${fontScale},`,
    );
    return route.fulfill({ body, contentType: 'text/javascript' });
  });
}

/** Drives the browser preview through roles and labels, for browser tests and screenshots. */
export class PreviewPage {
  readonly errors: Error[] = [];
  /** The answer to each confirmation dialog. */
  isConfirming = true;

  private constructor(
    readonly page: Page,
    private readonly fontScale: number,
  ) {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.errors.push(error));
    page.on('dialog', (dialog) => (this.isConfirming ? dialog.accept() : dialog.dismiss()));
  }

  /** Opens the app with empty storage, on a phone-sized screen, at `START_TIME` in Paris. */
  static async openApp(browser: Browser, options: PreviewOptions = {}): Promise<PreviewPage> {
    const { query = '', serverUrl, fontScale = 1, ...contextOptions } = options;
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Paris',
      ...contextOptions,
    });
    const preview = new PreviewPage(page, fontScale);
    await page.clock.setSystemTime(START_TIME);
    if (!serverUrl) await serveStaticBuild(page, fontScale);
    // A dev server bundles the app during the first request.
    await page.goto(`${serverUrl ?? STATIC_URL}/${query}`, { timeout: 10 * ACTION_TIMEOUT_MS });
    await preview.waitUntilRendered();
    return preview;
  }

  async reloadApp(): Promise<void> {
    await this.page.reload();
    await this.waitUntilRendered();
  }

  private async waitUntilRendered(): Promise<void> {
    await this.page.getByRole('heading').first().waitFor();
    if (this.fontScale !== 1) await this.page.evaluate(scaleStyleSheetFonts, this.fontScale);
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).click();
  }

  async openTab(title: string): Promise<void> {
    await this.pressControl(new RegExp(`^${title}`), 'tab');
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.pressControl(label, 'textbox');
    await this.getControl(label, 'textbox').fill(text);
  }

  async enterCode(code: string, submitLabel = 'Confirm code'): Promise<void> {
    for (const label of [...code, submitLabel]) await this.pressControl(label);
  }

  /** Presses `buttonName` and picks `file` in the file picker that it opens. */
  async pickFile(buttonName: string, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControl(buttonName),
    ]);
    await chooser.setFiles(file);
  }
}
