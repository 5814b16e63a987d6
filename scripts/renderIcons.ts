import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from './launchChromium';

interface Layer {
  source: 'background' | 'logo' | 'silhouette';
  /** The layer's width as a fraction of the image's width. */
  scale: number;
}

interface Icon {
  fileName: string;
  sizePx: number;
  layers: Layer[];
  isCircular?: boolean;
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
// Every launcher mask keeps the central 66 dp circle of the 108 dp adaptive icon.
const ADAPTIVE_SAFE_ZONE_SCALE = 66 / 108;
const BACKGROUND: Layer = { source: 'background', scale: 1 };

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, layers: [BACKGROUND, { source: 'logo', scale: 0.94 }] },
  { fileName: 'adaptive-background.png', sizePx: 1024, layers: [BACKGROUND] },
  {
    fileName: 'adaptive-foreground.png',
    sizePx: 1024,
    layers: [{ source: 'logo', scale: ADAPTIVE_SAFE_ZONE_SCALE }],
  },
  {
    fileName: 'adaptive-monochrome.png',
    sizePx: 1024,
    layers: [{ source: 'silhouette', scale: ADAPTIVE_SAFE_ZONE_SCALE }],
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    layers: [{ source: 'silhouette', scale: 1.12 }],
  },
  {
    fileName: 'splash-icon.png',
    sizePx: 1024,
    layers: [BACKGROUND, { source: 'logo', scale: 0.84 }],
    isCircular: true,
  },
];

function buildLayerHtml({ source, scale }: Layer): string {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'source', `${source}.svg`), 'base64');
  const style = `position: absolute; inset: ${(1 - scale) * 50}%; width: ${scale * 100}%`;
  return `<img src="data:image/svg+xml;base64,${svg}" style="${style}">`;
}

function buildIconHtml({ layers, isCircular }: Icon): string {
  const style = `position: fixed; inset: 0; overflow: hidden; border-radius: ${isCircular ? 50 : 0}%`;
  return `<div style="${style}">${layers.map(buildLayerHtml).join('')}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(buildIconHtml(icon));
      // Chromium writes an opaque image with no alpha channel, as the App Store requires.
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, icon.fileName),
        omitBackground: true,
      });
      console.log(`Rendered assets/${icon.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
