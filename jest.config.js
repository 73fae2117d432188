const ESM_ONLY_PACKAGES = [
  'uuid',
  'p-limit',
  'yocto-queue',
  'double-metaphone',
];
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gluestack-ui',
  '@gorhom',
  '@shopify',
  'lucide-react-native',
  'nativewind',
];

function ignoreAllExcept(packageNames) {
  return [`node_modules/(?!(${packageNames.join('|')})/)`];
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/device/'],
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
      transformIgnorePatterns: ignoreAllExcept(ESM_ONLY_PACKAGES),
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx', '**/device/**/*.test.ts'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/seedPropertyTests.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
      moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
      transform: {'\\.m?[jt]sx?$': 'babel-jest'},
      transformIgnorePatterns: ignoreAllExcept([
        ...ESM_ONLY_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
  ],
};
