// A zone with daylight saving time, so that date logic is never tested in UTC alone.
process.env.TZ = 'America/New_York';

/** Packages that are published as ES modules or untranspiled source. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  '@noble',
  'd3-',
  'internmap',
  'tinybench',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/(lib|constants)/'],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '<rootDir>/test/setup/environment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModuleMocks.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'pure',
      testMatch: ['<rootDir>/src/(lib|constants)/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': 'babel-jest' },
    },
    // Component tests (.tsx) run under both presets; other tests that need React Native run once.
    createPlatformProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createPlatformProject('android', ['**/*.test.tsx']),
  ],
};
