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
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  resolver: '<rootDir>/test/support/resolveModule.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setupAfterEnv.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
