import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { runExpo } from '../../scripts/runExpo';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const PROJECT_ROOT = path.join(__dirname, '..', '..');
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench|scripts)\//;
const MAX_ANDROID_BUNDLE_BYTES = 5_500_000;
// The hermes-compiler package has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wishpebble-export-'));

function exportBundles(): void {
  runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      '--source-maps',
      '--dump-assetmap',
      '--output-dir',
      outputDirectory,
    ],
    PROJECT_ROOT,
  );
}

function readExportedJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function getBundlePath(platform: Platform): string {
  type Metadata = { fileMetadata: Record<Platform, { bundle: string }> };
  return readExportedJson<Metadata>('metadata.json').fileMetadata[platform].bundle;
}

describe('production bundles', () => {
  before(exportBundles);
  after(() => rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    it(`contain no development or test source on ${platform}`, () => {
      const { sources } = readExportedJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`);
      // NON_PRODUCTION_SOURCE would match nothing if Metro changed its path format.
      assert.ok(sources.includes('/index.tsx'), 'The source map does not list /index.tsx');
      assert.deepEqual(
        sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
        [],
      );
    });
  }

  it('stay under 5.5 MB of Hermes bytecode on android', { skip: !HAS_HERMES_COMPILER }, (test) => {
    const byteCount = statSync(path.join(outputDirectory, getBundlePath('android'))).size;
    const message = `The bundle is ${byteCount} bytes; the limit is ${MAX_ANDROID_BUNDLE_BYTES}`;
    test.diagnostic(message);
    assert.ok(byteCount < MAX_ANDROID_BUNDLE_BYTES, message);
  });

  it('include only the fonts that the theme uses', () => {
    const assets =
      readExportedJson<Record<string, { name: string; type: string }>>('assetmap.json');
    const fontNames = Object.values(assets)
      .filter(({ type }) => ['ttf', 'otf'].includes(type))
      .map(({ name }) => name);
    assert.deepEqual(fontNames.sort(), [
      'Fredoka_600SemiBold',
      'Inter_400Regular',
      'Inter_600SemiBold',
    ]);
  });
});
