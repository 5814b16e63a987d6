import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import packageLock from '../../package-lock.json';
import packageJson from '../../package.json';
import {
  assertFileContains,
  deleteNativeProject,
  generateNativeProject,
  getGeneratedPath,
  PROJECT_ROOT,
  readGeneratedFile,
} from './nativeProject';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { Manifest } = AndroidConfig;
const INTERNET = 'android.permission.INTERNET';

function readAppManifest(sourceSet: 'main' | 'debug' | 'release'): Promise<AndroidManifest> {
  return Manifest.readAndroidManifestAsync(
    getGeneratedPath(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
}

function readLibraryManifests(): Promise<AndroidManifest[]> {
  return Promise.all(
    Object.keys(packageLock.packages)
      .filter((packagePath) => packagePath.startsWith('node_modules/'))
      .map((packagePath) =>
        path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync)
      .map(Manifest.readAndroidManifestAsync),
  );
}

function getPermissionAttributes(manifests: AndroidManifest[]) {
  return manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
}

function getRemovedPermissions(manifests: AndroidManifest[]): string[] {
  return getPermissionAttributes(manifests)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
}

/** Returns the permissions that one of the manifests declares and none removes, sorted. */
function getMergedPermissions(manifests: AndroidManifest[]): string[] {
  const removedPermissions = getRemovedPermissions(manifests);
  const names = getPermissionAttributes(manifests).map((attributes) => attributes['android:name']);
  return [...new Set(names)].filter((name) => !removedPermissions.includes(name)).sort();
}

before(() => generateNativeProject('android'));
after(deleteNativeProject);

describe('Android project', () => {
  let mainManifest: AndroidManifest;
  const getApplicationAttribute = (name: string) =>
    Manifest.getMainApplicationOrThrow(mainManifest).$[name];
  const getMetaData = (name: string) =>
    Manifest.getMainApplicationMetaDataValue(mainManifest, name);

  before(async () => {
    mainManifest = await readAppManifest('main');
  });

  it('removes INTERNET from release builds', async () => {
    assert.deepEqual(getRemovedPermissions([await readAppManifest('release')]), [INTERNET]);
  });

  it('keeps INTERNET in debug builds', async () => {
    const permissions = getMergedPermissions([mainManifest, await readAppManifest('debug')]);
    assert.ok(permissions.includes(INTERNET));
  });

  it('keeps only the reminder and haptics permissions of npm packages in release builds', async () => {
    const manifests = [
      mainManifest,
      await readAppManifest('release'),
      ...(await readLibraryManifests()),
    ];
    assert.deepEqual(getMergedPermissions(manifests), [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  // Maven dependencies declare these, so no manifest in node_modules lists them.
  for (const permission of [
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'android.permission.READ_APP_BADGE',
  ]) {
    it(`blocks ${permission}`, () => {
      assert.ok(getRemovedPermissions([mainManifest]).includes(permission));
    });
  }

  it('disables cloud backup', () => {
    assert.equal(getApplicationAttribute('android:allowBackup'), 'false');
  });

  it('excludes the database from device-to-device transfer', () => {
    assert.equal(
      getApplicationAttribute('android:dataExtractionRules'),
      '@xml/data_extraction_rules',
    );
    assert.match(
      readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
      /<device-transfer>.*<exclude domain="database" path="\."\/>.*<\/device-transfer>/,
    );
  });

  it('disables Firebase auto-initialization', () => {
    assert.equal(getMetaData('firebase_messaging_auto_init_enabled'), 'false');
    assert.equal(getMetaData('firebase_analytics_collection_enabled'), 'false');
  });

  it('disables over-the-air updates', () => {
    assert.equal(getMetaData('expo.modules.updates.ENABLED'), 'false');
  });

  it('raises the AsyncStorage limit to 512 MB', () => {
    assert.match(
      readGeneratedFile('android/gradle.properties'),
      /^AsyncStorage_db_size_in_MB=512$/m,
    );
  });

  it('registers the MIME types of a backup file', () => {
    const viewFilter = Manifest.getMainActivityOrThrow(mainManifest)['intent-filter']?.find(
      ({ action }) => action?.[0]?.$['android:name'] === 'android.intent.action.VIEW',
    );
    assert.deepEqual(viewFilter?.category, [
      { $: { 'android:name': 'android.intent.category.DEFAULT' } },
    ]);
    assert.deepEqual(
      viewFilter.data?.map(({ $ }) => [$['android:scheme'], $['android:mimeType']]),
      [
        ['content', 'application/json'],
        ['content', 'application/octet-stream'],
      ],
    );
  });

  it('opts out of predictive back, so that BackHandler receives the back button', () => {
    assert.equal(getApplicationAttribute('android:enableOnBackInvokedCallback'), 'false');
  });

  it('leaves the orientation unlocked for tablets', () => {
    const activity = Manifest.getMainActivityOrThrow(mainManifest);
    assert.equal(activity.$['android:screenOrientation'], undefined);
  });

  it('declares the supported locales', () => {
    const localeConfig = readGeneratedFile('android/app/src/main/res/xml/locales_config.xml');
    assert.deepEqual(localeConfig.match(/(?<=android:name=")\w+/g), ['en', 'fr', 'es', 'de']);
  });

  it('has a light and a dark splash background', () => {
    const openingTag = '<color name="splashscreen_background">';
    assertFileContains('android/app/src/main/res/values/colors.xml', `${openingTag}#FFF9F5`);
    assertFileContains('android/app/src/main/res/values-night/colors.xml', `${openingTag}#0F172A`);
  });

  it('has a monochrome launcher icon', () => {
    assertFileContains('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml', '<monochrome');
  });

  it('sets the application id', () => {
    assertFileContains('android/app/build.gradle', "applicationId 'com.wishpebble.app'");
  });

  it('takes its version from package.json', () => {
    assertFileContains('android/app/build.gradle', `versionName "${packageJson.version}"`);
  });
});
