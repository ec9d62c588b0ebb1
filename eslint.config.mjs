import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

// A layer imports only itself and the layers after it.
const LAYERS = [
  ['dev', 'e2e'],
  ['App.tsx', 'src/navigation'],
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/state', 'src/context'],
  ['src/api'],
  ['src/device', 'src/theme', 'src/i18n', 'src/types', 'src/utils'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const featureZones = readdirSync('src/screens').map(feature => ({
  target: `src/screens/${feature}`,
  from: 'src/screens',
  except: [feature],
  message: 'Move code that features share to src/components or src/hooks.',
}));

const NATIVE_IMPORTS = {
  group: [
    '**/device/native/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-image-crop-picker',
    'react-native-keyboard-controller',
    'react-native-keychain',
    'react-native-localize',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-signature-canvas',
    'react-native-vision-camera*',
    'react-native-web',
    'react-native-webview',
  ],
  message: 'Get device capabilities from useDevice().',
};
const RECOIL_IMPORTS = {
  group: ['recoil'],
  message: 'Only src/state imports Recoil.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|date-fns/locale|date-fns-tz|date-fns-tz/format.*)$',
  message: 'Metro does not tree-shake: import the single module.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

const HERMES_UNSUPPORTED_PROPERTIES = [
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {property: 'formatToParts'},
  {property: 'groupBy'},
  {property: 'toSorted'},
].map(entry => ({...entry, message: 'Hermes does not support it.'}));

// These work in the browser preview, and React Native ignores them on these components.
const IGNORED_ARIA_PROPS = [
  ['Switch', 'aria-label', 'accessibilityLabel'],
  ['AppText', 'aria-live', 'accessibilityLiveRegion'],
].map(([component, prop, replacement]) => ({
  selector: `JSXOpeningElement[name.name='${component}'] > JSXAttribute[name.name='${prop}']`,
  message: `Use ${replacement}: ${prop} has no effect on a phone's ${component}.`,
}));

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'ios',
    'screenshots',
    'server',
    'src/api/generated',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({extensions: ['.ts', '.tsx', '.js', '.json']}),
      ],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import-x/order': [
        'error',
        {alphabetize: {order: 'asc', caseInsensitive: true}},
      ],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: {__dirname: 'readonly', process: 'readonly'},
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      ...restrictImports(NATIVE_IMPORTS, RECOIL_IMPORTS, BARREL_IMPORTS),
      'no-console': 'error',
      'no-restricted-properties': ['error', ...HERMES_UNSUPPORTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...IGNORED_ARIA_PROPS],
      'import-x/no-restricted-paths': [
        'error',
        {zones: [...layerZones, ...featureZones]},
      ],
    },
  },
  {
    files: ['src/device/native/**'],
    rules: restrictImports(RECOIL_IMPORTS, BARREL_IMPORTS),
  },
  {
    files: ['src/state/**'],
    rules: restrictImports(NATIVE_IMPORTS, BARREL_IMPORTS),
  },
);
