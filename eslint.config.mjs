import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';
import { floors, screenOrder } from './lint/floors.mjs';

const workspace = name => ({
  regex: `^(@hoopbell|(\\.\\./)*\\.\\.)/${name}(/|$)`,
  message: 'The app and the server import only the domain workspace.',
});
const devOnly = [workspace('dev'), workspace('test')];
const tooling = [...devOnly, workspace('web')];
const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
};
const nativeOnly = {
  regex:
    '^(@bugsnag/|@notifee/|@react-native-documents/|@react-native-community/netinfo|react-native-(keychain|share|config|localize|vision-camera|gesture-handler))|\\./native/',
  message: 'Only src/native and the entry points import native adapters.',
};
const laptopOnly = {
  regex: '\\./laptop(/|$)',
  message: 'A browser hands the laptop layout in, so that no phone carries it.',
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
    [...tooling, workspace('backend'), nativeOnly, laptopOnly],
    [iconBarrel],
  ),
  ...floors.flatMap(({ files, imports, syntax }) => [
    forbid(files, [...tooling, workspace('mobile'), imports]),
    {
      files,
      ignores: ['**/migrations/*'],
      rules: { 'no-restricted-syntax': ['error', ...syntax] },
    },
  ]),
  ...screenOrder.map(({ files, imports }) =>
    forbid(
      files,
      [...tooling, workspace('backend'), nativeOnly, laptopOnly, imports],
      [iconBarrel],
    ),
  ),
  forbid(
    ['mobile/src/native/**', 'mobile/index.js'],
    [...tooling, workspace('backend')],
    [iconBarrel],
  ),
  forbid(['web/**'], [...devOnly, workspace('backend')], [iconBarrel]),
  {
    files: ['mobile/src/**', 'web/src/**'],
    rules: { 'react-native/no-color-literals': 'error' },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=' ']",
          message:
            'A browser draws a space outside Text, but a phone refuses it.',
        },
      ],
    },
  },
];
