const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** The root directories that each root directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  utils: [],
  constants: [],
  books: ['utils'],
  webview: ['books', 'utils'],
  services: ['books', 'constants', 'utils'],
  hooks: ['services', 'books', 'constants', 'utils'],
  components: ['hooks', 'services', 'books', 'constants', 'utils'],
  features: ['components', 'hooks', 'services', 'books', 'constants', 'utils'],
  app: ['features', 'components', 'hooks', 'services', 'constants', 'utils'],
  platform: ['services', 'books', 'constants', 'modules', 'utils'],
};
const ROOT_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'bench', 'dev', 'modules', 'scripts', 'test'];
const PROTOCOL_FILES = ['./shared/protocol.ts', './converter/protocol.ts', './reader/protocol.ts'];

const NATIVE_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'onnxruntime-react-native',
  ...'alternate-app-icons audio brightness camera crypto device document-picker file-system haptics image-picker keep-awake localization network notifications secure-store sharing speech sqlite'
    .split(' ')
    .map((name) => `expo-${name}`),
  ...'blob-util pdf tcp-socket view-shot webview zip-archive'
    .split(' ')
    .map((name) => `react-native-${name}`),
];

const layerZones = Object.entries(ALLOWED_IMPORTS).flatMap(([target, allowedDirectories]) =>
  ROOT_DIRECTORIES.filter((from) => from !== target && !allowedDirectories.includes(from)).map((from) => ({
    target,
    from,
    except: from === 'webview' && ['services', 'features'].includes(target) ? PROTOCOL_FILES : [],
  })),
);

const featureDirectories = readdirSync(path.join(__dirname, 'features')).map((name) => `features/${name}`);
const featureZones = featureDirectories.map((from) => ({
  target: ['app', ...featureDirectories.filter((directory) => directory !== from)],
  from,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'assets/generated',
    'dev/public',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
      // TypeScript reports these, and each one parses every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['features/*/index.ts'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: ['{app,components,features,hooks,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: NATIVE_MODULES, message: 'Use a device adapter.' }] },
      ],
    },
  },
  {
    files: ['{books,utils,webview}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo)(-|/|$)' }] }] },
  },
  {
    files: ['{app,books,components,constants,features,hooks,platform,services,utils}/**'],
    rules: {
      // Browsers and Node have these, and Hermes does not.
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'navigator', 'WebAssembly'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        ...['Segmenter', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
        })),
      ],
    },
  },
  {
    files: ['{app,components,features}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              'message',
              'description',
              'placeholder',
              'accessibilityHint',
            ],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
]);
