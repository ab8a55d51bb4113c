const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: `${__dirname}/../..`,
  roots: ['<rootDir>/test/phone'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/native-modules.ts'],
  moduleNameMapper: {
    '\\.html$': '<rootDir>/apps/mobile/assets/brand/badge.png',
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
  },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@shopify|standard-navigation|uuid))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 180_000,
  maxWorkers: 2,
};
