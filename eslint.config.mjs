import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';

const TOOLING_IMPORTS = {
  regex: '^\\..*/(dev|test|e2e|bench)/',
  message: 'src/ must not import development tooling.',
};
const ENTRY_ONLY_IMPORTS = {
  regex: '^\\..*/(native/|createRichTextEditor|NativeEditorWebView)',
  message: 'Only an entry point imports native adapters and the editor.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|lucide-react-native|chrono-node)$',
  allowTypeImports: true,
  message: 'Use a subpath import, which keeps the bundle small.',
};
const UI_IMPORTS = {
  regex: '^(react|react-native.*|expo.*)$|^\\..*/(screens|components|hooks|navigation)/',
  message: 'This layer runs without React and native modules.',
};
const SERVICE_IMPORTS = {
  regex: '^\\..*/(services|stores)/',
  message: 'This layer is below the services.',
};
const IO_IMPORTS = { regex: '^\\..*/(database|api|platform)/', message: 'The domain has no I/O.' };
const DATA_ACCESS_IMPORTS = {
  regex: '^\\..*/(database|api)/',
  allowTypeImports: true,
  message: 'The UI reaches data through services.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, BARREL_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '**/*.gen.ts',
    'apps/mobile/{android,ios,test-results}/',
    'apps/mobile/dev/public/',
  ]),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    languageOptions: { globals: globals.node },
    linterOptions: { noInlineConfig: true },
    rules: {
      'simple-import-sort/imports': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['apps/mobile/{src,dev,scripts}/**/*.{ts,tsx}', 'apps/mobile/{index,app.config}.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: 'apps/mobile/tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  restrictImports([`${SOURCE}/**/*.{ts,tsx}`], [ENTRY_ONLY_IMPORTS]),
  restrictImports([`${SOURCE}/{editor,platform/native}/**/*.{ts,tsx}`], []),
  restrictImports(
    [`${SOURCE}/{screens,components,hooks}/**/*.{ts,tsx}`],
    [ENTRY_ONLY_IMPORTS, DATA_ACCESS_IMPORTS],
  ),
  restrictImports([`${SOURCE}/{services,stores}/**/*.ts`], [ENTRY_ONLY_IMPORTS, UI_IMPORTS]),
  restrictImports(
    [`${SOURCE}/{database,api}/**/*.ts`],
    [ENTRY_ONLY_IMPORTS, UI_IMPORTS, SERVICE_IMPORTS],
  ),
  restrictImports([`${SOURCE}/domain/**/*.ts`], [UI_IMPORTS, SERVICE_IMPORTS, IO_IMPORTS]),
);
