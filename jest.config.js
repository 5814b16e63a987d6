const setupFiles = ['<rootDir>/test/setup/hermes.ts'];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.tsx', '**/services/*.test.ts'],
  setupFiles: [...setupFiles, '<rootDir>/test/setup/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts'],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  // The preset's list plus @gorhom, whose scroll handlers need the worklets Babel plugin.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src',
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts', '!**/services/*'],
      setupFiles,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
