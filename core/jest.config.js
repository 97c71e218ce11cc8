export default {
  displayName: 'core',
  transform: { '\\.[jt]s$': ['ts-jest', { tsconfig: '<rootDir>/../tsconfig.jest.json' }] },
  // These two ship only as ES modules.
  transformIgnorePatterns: ['node_modules/(?!fast-check|pure-rand)'],
};
