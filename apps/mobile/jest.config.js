// A zone with daylight saving time, so that date tests give the same result on every machine.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  'crypto-es',
  'marked',
  'mime',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  'stemmer',
];

module.exports = {
  testEnvironment: 'node',
  testTimeout: 60_000,
  // The default leaves one core free, which runs the files serially on two cores.
  maxWorkers: '100%',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  resolver: '<rootDir>/test/support/resolveModule.js',
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/setupAfterEnv.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
