import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

const workspace = name => ({
  regex: `^(@hoopbell|(\\.\\./)*\\.\\.)/${name}(/|$)`,
  message: 'The app and the server import only the domain workspace.',
});
const tooling = [workspace('dev'), workspace('test')];
const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
};
const nativeOnly = {
  regex:
    '^(@bugsnag/|@notifee/|@react-native-community/netinfo|react-native-(keychain|share|config|localize|vision-camera|gesture-handler))|\\./native/',
  message: 'Only src/native and the entry points import native adapters.',
};
const forbid = (files, patterns, paths = []) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
});

export default [
  {
    ignores: [
      '**/dist',
      '**/.cache',
      '**/test-results',
      'mobile/android',
      'mobile/ios',
    ],
  },
  js.configs.recommended,
  ...reactNative,
  { files: ['**/*.js'], languageOptions: { parser: typescript.parser } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map(c => c.rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  forbid(
    ['domain/src/**'],
    [...tooling, workspace('backend'), workspace('mobile')],
  ),
  forbid(['backend/src/**'], [...tooling, workspace('mobile')]),
  forbid(
    ['mobile/src/**'],
    [...tooling, workspace('backend'), nativeOnly],
    [iconBarrel],
  ),
  forbid(
    ['mobile/src/native/**', 'mobile/index.js'],
    [...tooling, workspace('backend')],
    [iconBarrel],
  ),
  {
    files: ['mobile/src/**'],
    rules: { 'react-native/no-color-literals': 'error' },
  },
];
