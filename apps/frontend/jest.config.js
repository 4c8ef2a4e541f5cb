const expoPreset = require('jest-expo/jest-preset');

/** Dependencies that are published only as ES modules. */
const ESM_PACKAGES = ['lucide-react-native', 'p-limit', 'yocto-queue', 'yoga-layout'];

function createProject(platform) {
  const [ignoredModules, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  const babelTransform = [
    'babel-jest',
    { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.ts'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      ignoredModules.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000, maxWorkers: 2 };
