// These ship as ES modules or as source, beside the packages that the preset already transforms.
const UNTRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'immer',
  '@reduxjs',
  'react-redux',
  '@shopify/flash-list',
  '@gorhom',
  'number-flow',
  'marked',
  'github-slugger',
  '@jsamr',
];

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const source = '\\.[jt]sx?$';
  const [transformer, options] = transform[source];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Its source, as Metro takes it. The worklets of its CommonJS build capture all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      [source]: [
        transformer,
        {
          ...options,
          caller: { ...options.caller, supportsReactCompiler: true },
          configFile: require.resolve('./babel.config'),
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSFORMED.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
