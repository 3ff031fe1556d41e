// Imports point one way: a layer may use only those after it.
const LAYERS = [
  ['routes', 'screens', 'components', 'modals', 'forms'],
  ['store', 'locales'],
  ['addressBook'],
  ['devices'],
  ['recorder'],
  ['credentials'],
  ['p2p'],
  ['media'],
  ['net'],
];
const FIRST_PORTABLE_LAYER = 2;

const folders = names => names.map(name => `**/${name}/**`);
const outsideTheApp = {
  group: ['node:*', ...folders(['desktop', 'services', 'simulator'])],
  message: 'src/ runs on the phone.',
};
const hostCode = {
  group: ['react', 'react-*', '@react-native*', ...folders(['platform'])],
  message: 'The engine is handed what it needs from its host.',
};
const restrict = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

const layerRules = LAYERS.map((layer, depth) =>
  restrict(
    layer.map(name => `src/${name}/**`),
    outsideTheApp,
    ...LAYERS.slice(0, depth).map(above => ({
      group: above.flatMap(name => [`../${name}`, `../**/${name}/**`]),
      message: 'Imports point down the layers.',
    })),
    ...(depth >= FIRST_PORTABLE_LAYER ? [hostCode] : []),
  ),
);

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2021: true},
  ignorePatterns: ['dist/', '.tools/', 'android/', 'ios/'],
  rules: {
    // Wire formats are bit fields.
    'no-bitwise': 'off',
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.cjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
    },
    ...layerRules,
    restrict(['src/platform/**'], outsideTheApp, {
      group: folders(LAYERS.slice(0, 5).flat()),
      message: 'Platform code knows nothing of the app above it.',
    }),
    restrict(['simulator/**'], {
      group: ['**/src/**'],
      message: 'Two halves of one mistake agree: share nothing with drivers.',
    }),
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: 'Hermes lacks it.'},
          {object: 'Object', property: 'groupBy', message: 'Hermes lacks it.'},
        ],
      },
    },
    {
      files: [
        '*.cjs',
        '*.config.js',
        '{__tests__,bench,bin,desktop,scripts,services,simulator}/**',
      ],
      env: {node: true},
    },
    {
      files: ['*.web.{js,jsx}', 'desktop/web/**', '{__tests__,bench}/**'],
      env: {browser: true},
    },
    {files: ['__tests__/app/**', 'jest.setup.*'], env: {jest: true}},
  ],
};
