import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import packageJson from '../../package.json';
import {
  assertFileContains,
  deleteNativeProject,
  generateNativeProject,
  readGeneratedFile,
} from './nativeProject';

function assertInfoPlistEntry(key: string, expectedXml: string): void {
  assertFileContains('ios/Wishpebble/Info.plist', `<key>${key}</key>${expectedXml}`);
}

function buildPlistArray(values: string[]): string {
  return `<array>${values.map((value) => `<string>${value}</string>`).join('')}</array>`;
}

before(() => generateNativeProject('ios'));
after(deleteNativeProject);

describe('iOS project', () => {
  it('has no entitlement, for push or otherwise', () => {
    assert.doesNotMatch(readGeneratedFile('ios/Wishpebble/Wishpebble.entitlements'), /<key>/);
  });

  it("keeps AsyncStorage's default exclusion from iCloud backup", () => {
    assert.doesNotMatch(
      readGeneratedFile('ios/Wishpebble/Info.plist'),
      /RCTAsyncStorageExcludeFromBackup/,
    );
  });

  it('disables over-the-air updates', () => {
    assertFileContains(
      'ios/Wishpebble/Supporting/Expo.plist',
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });

  it('registers the content type of a backup file', () => {
    assertInfoPlistEntry('LSItemContentTypes', buildPlistArray(['public.json']));
  });

  it('receives a copy of an opened file', () => {
    assertInfoPlistEntry('LSSupportsOpeningDocumentsInPlace', '<false/>');
  });

  it('locks iPhones to portrait', () => {
    assertInfoPlistEntry(
      'UISupportedInterfaceOrientations',
      buildPlistArray(['UIInterfaceOrientationPortrait']),
    );
  });

  it('supports iPads in every orientation', () => {
    assertInfoPlistEntry(
      'UISupportedInterfaceOrientations~ipad',
      buildPlistArray([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationPortraitUpsideDown',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  });

  it('follows the system color scheme', () => {
    assertInfoPlistEntry('UIUserInterfaceStyle', '<string>Automatic</string>');
  });

  it('declares the supported locales', () => {
    assertInfoPlistEntry('CFBundleLocalizations', buildPlistArray(['en', 'fr', 'es', 'de']));
  });

  it('sets the bundle identifier', () => {
    assert.match(
      readGeneratedFile('ios/Wishpebble.xcodeproj/project.pbxproj'),
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.wishpebble\.app"?;/,
    );
  });

  it('takes its version from package.json', () => {
    assertInfoPlistEntry('CFBundleShortVersionString', `<string>${packageJson.version}</string>`);
  });
});
