// Imports point one way: a layer may use only those after it.
const LAYERS = [
  'routes',
  'screens',
  'forms',
  'modals',
  'components',
  'hooks',
  'store',
  'locales',
  'platform',
  'player',
  'addressBook',
  'devices',
  'recorder',
  'families',
  'credentials',
  'p2p',
  'media',
  'net',
  'core',
];
const FIRST_PORTABLE_LAYER = LAYERS.indexOf('player');
const USE_TIMERS = 'Use the `timers` that the engine is handed.';

const folders = names => names.map(name => `**/${name}/**`);
const outsideTheApp = {
  group: ['node:*', ...folders(['desktop', 'services', 'node', 'simulator'])],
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
    [`src/${layer}/**`],
    outsideTheApp,
    ...LAYERS.slice(0, depth).map(above => ({
      group: [`../**/${above}`, `../**/${above}/**`],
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
    restrict(['services/**'], {
      group: folders(['desktop', 'simulator']),
      message: 'The command line starts the services, not the other way round.',
    }),
    restrict(['node/**'], {
      group: folders(['desktop', 'services', 'simulator']),
      message: 'These serve both the desktop host and the services.',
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
      files: ['src/{recorder,families,credentials,p2p,media,net,core}/**'],
      excludedFiles: ['src/core/timers.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...[
            'CallExpression[callee.name=/^set(Timeout|Interval|Immediate)$/]',
            'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
          ].map(selector => ({selector, message: USE_TIMERS})),
        ],
      },
    },
    {
      files: [
        '*.cjs',
        '*.config.js',
        '{__tests__,bench,bin,desktop,node,scripts,services,simulator}/**',
      ],
      env: {node: true},
    },
    {
      files: [
        '*.web.{js,jsx}',
        'src/player/**',
        'desktop/web/**',
        '{__tests__,bench}/**',
      ],
      env: {browser: true},
    },
    {files: ['__tests__/app/**', 'jest.setup.*'], env: {jest: true}},
  ],
};
