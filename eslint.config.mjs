import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Directories of src/, from the top layer down. A layer imports only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['rendering', 'tracking'],
  ['domain'],
  ['config', 'types'],
];

const PHONE_ONLY_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-camera-roll/camera-roll',
    '@sayem314/react-native-keep-awake',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    'react-native-vision-camera',
    'veilcut-media-engine',
    '**/native/*',
  ],
  allowTypeImports: true,
  message: 'Only src/services/native/ imports phone-only libraries.',
};

const STAND_INS = {
  regex: '^\\.\\.?/(.*/)?(dev|test|e2e|bench)/',
  message: 'src/ must build with dev/, test/, e2e/ and bench/ deleted.',
};

const REACT = {
  group: ['react', 'react-native', 'react-native-*', '@shopify/*'],
  allowTypeImports: true,
  message: 'This layer also runs in Node and in the bare Hermes VM, without React Native.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function getHigherLayerPattern(directory) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const forbiddenDirectories = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter(name => name !== directory && name !== 'config' && name !== 'types');
  return {
    regex: `^(\\.\\./)+(${[...forbiddenDirectories, 'App'].join('|')})(/|$)`,
    message: `src/${directory}/ imports only lower layers.`,
  };
}

const layerBoundaries = LAYERS.flat().map(directory =>
  restrictImports(
    [`src/${directory}/**`],
    [
      STAND_INS,
      PHONE_ONLY_LIBRARIES,
      getHigherLayerPattern(directory),
      ...(['rendering', 'tracking', 'domain'].includes(directory) ? [REACT] : []),
    ],
  ),
);

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'artifacts/', 'modules/media-engine/nitrogen/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-unused-expressions': ['error', { allowTaggedTemplates: true }],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'src/ has no check for the web platform.' },
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], [STAND_INS, PHONE_ONLY_LIBRARIES]),
  layerBoundaries,
  restrictImports(['src/services/native/**'], [STAND_INS, getHigherLayerPattern('services')]),
);
