export default { projects: ['<rootDir>/core', '<rootDir>/app'] };
