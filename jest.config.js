const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@?expo',
  'd3-',
  'immer',
  'internmap',
  'lucide-react-native',
  'moti',
  'react-redux',
  'standard-navigation',
];

const transformIgnorePatterns = [`/node_modules/(?!${ESM_PACKAGES.join('|')})`];
const roots = ['src', 'dev', 'test', 'tools'].map((directory) => `<rootDir>/${directory}`);

// `*.test.ts` imports nothing of React Native, so it runs once, in plain Node.
const logicProject = {
  displayName: 'logic',
  roots,
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.ttf$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns,
};

// `*.test.tsx` runs under both phone presets.
const phoneProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.js'],
}));

module.exports = {
  projects: [logicProject, ...phoneProjects],
  // The first render compiles React Native's lazily required modules.
  testTimeout: 180_000,
};
