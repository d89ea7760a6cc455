const { readdirSync } = require('node:fs');

const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const importX = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SOURCE_EXTENSIONS = ['.ts', '.tsx'];

// Each layer may import only the layers after it.
const LAYERS = [
  ['src/app', 'src/runtime'],
  ['src/features'],
  ['src/components'],
  ['src/ui'],
  ['src/i18n'],
  ['src/storage'],
  ['src/services'],
  ['src/domain'],
  ['contract'],
];
const FEATURES = readdirSync(`${__dirname}/src/features`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer may import only the layers below it.',
  })),
  ...FEATURES.map((feature) => ({
    target: [
      ...LAYERS[0],
      ...FEATURES.filter((name) => name !== feature).map((name) => `src/features/${name}`),
    ],
    from: `src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
  {
    target: [...LAYERS.flat().filter((layer) => layer !== 'src/services'), 'dev'],
    from: 'src/services/phone',
    message: 'Only the production entry imports the phone services.',
  },
  { target: ['src', 'server', 'contract', 'index.tsx'], from: ['dev', 'test', 'scripts'] },
  { target: 'server', from: 'src' },
  { target: ['src', 'contract'], from: 'server' },
];

const PHONE_RESTRICTIONS = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes lacks this method.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'MemberExpression:matches([object.name="Intl"], [property.name=/^toLocale/])',
    message: 'Intl follows the system locale and is incomplete in Hermes. Use the Formatter.',
  },
  {
    selector:
      'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|Seconds|TimezoneOffset)$/], NewExpression[callee.name="Date"][arguments.length>1]',
    message: 'Hermes caches the local zone. Use domain/time with an explicit timeZone.',
  },
  {
    selector:
      'ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border\\w*)(Left|Right)\\w*)$/]',
    message: 'Use start and end, which follow the layout direction.',
  },
  {
    selector:
      'Identifier[name=/^(__DEV__|reverseGeocodeAsync|watchHeadingAsync|verifyPurchaseWithProvider)$/]',
    message: 'See docs/architecture.md and docs/privacy.md for why this is not used.',
  },
];

const CLOCK_RESTRICTION = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
  message: 'Read the current instant from the Clock service.',
};

module.exports = defineConfig(
  globalIgnores(['output', 'android', 'ios', 'dev/dist', '**/.expo']),
  js.configs.recommended,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict, typescript.configs.stylistic] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': SOURCE_EXTENSIONS,
      'import-x/parsers': { '@typescript-eslint/parser': SOURCE_EXTENSIONS },
      'import-x/resolver-next': [importX.createNodeResolver({ extensions: SOURCE_EXTENSIONS })],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'contract/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'location',
      ],
      'no-restricted-imports': [
        'error',
        { name: 'zustand', importNames: ['useStore'], message: 'Use useStoreValue.' },
      ],
      'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS, CLOCK_RESTRICTION],
    },
  },
  {
    files: ['src/services/phone/index.ts'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@lingui/|@shopify/|zustand)',
              message: 'The domain is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    // These modules evaluate their dependencies lazily.
    files: ['src/storage/bundled-data.ts', 'dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
