import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'com.wishpebble.app';
// Both stores need a higher number for each upload.
const BUILD_NUMBER = 1;
const PRIMARY_COLOR = '#4F46E5';

// Declared by Expo's template or by a library, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no badge count.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Wishpebble',
  slug: 'wishpebble',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // This key covers iPhones only; the top-level `orientation` would lock Android tablets too.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Wishpebble backup',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.json'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
    // Sheets and forms intercept the back button through BackHandler.
    predictiveBackGestureEnabled: false,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Some messaging apps report a JSON attachment as application/octet-stream.
        data: [
          { scheme: 'content', mimeType: 'application/json' },
          { scheme: 'content', mimeType: 'application/octet-stream' },
        ],
      },
    ],
  },
  plugins: [
    ['./plugins/withAsyncStorageSize.ts', { megabytes: 512 }],
    './plugins/withoutDeviceTransfer.ts',
    './plugins/withoutFirebaseAutoInit.ts',
    './plugins/withoutReleaseInternet.ts',
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    './plugins/withoutPushEntitlement.ts',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es', 'de'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFF9F5',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F172A' },
      },
    ],
  ],
};

export default config;
