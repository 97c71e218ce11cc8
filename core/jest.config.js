export default {
  displayName: 'core',
  transform: { '\\.ts$': ['ts-jest', { tsconfig: '<rootDir>/../tsconfig.jest.json' }] },
};
