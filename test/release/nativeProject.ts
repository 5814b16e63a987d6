import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../../scripts/runExpo';

export const PROJECT_ROOT = path.join(__dirname, '..', '..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

// Prebuild replaces android/ and ios/ and can rewrite package.json, so it runs in a copy.
const projectCopy = mkdtempSync(path.join(tmpdir(), 'wishpebble-prebuild-'));

export function generateNativeProject(platform: 'android' | 'ios'): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectCopy, 'node_modules'),
    'junction',
  );
  // Without the leading "./", Expo reads the template path as a repository name.
  runExpo(
    [
      'prebuild',
      '--platform',
      platform,
      '--no-install',
      '--template',
      './node_modules/expo/template.tgz',
    ],
    projectCopy,
  );
}

export function deleteNativeProject(): void {
  rmSync(projectCopy, { recursive: true });
}

export function getGeneratedPath(filePath: string): string {
  return path.join(projectCopy, filePath);
}

/** Reads a generated file, with the whitespace between XML tags removed. */
export function readGeneratedFile(filePath: string): string {
  return readFileSync(getGeneratedPath(filePath), 'utf8').replace(/>\s+</g, '><');
}

export function assertFileContains(filePath: string, expectedText: string): void {
  assert.ok(
    readGeneratedFile(filePath).includes(expectedText),
    `${filePath} does not contain ${expectedText}`,
  );
}
