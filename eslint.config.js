const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEV_PATTERN = {
  regex: '^(\\.\\.?/)+(dev|jest|e2e)/',
  message: 'Production code must not import dev or test code.',
};

// Metro bundles everything that a package root exports.
const PACKAGE_ROOTS = ['@expo/vector-icons', '@expo-google-fonts/figtree', 'date-fns'].map((name) => ({
  name,
  message: 'Import the module by its own path.',
}));

// Paper's Babel plugin leaves these names and all re-exports pointing at the package root.
const PAPER_THEMES = {
  name: 'react-native-paper',
  importNames: ['MD3DarkTheme', 'MD3LightTheme'],
  message: 'It bundles all of Paper. Extend DefaultTheme.',
};
const PAPER_RE_EXPORT = {
  selector: "ExportNamedDeclaration[source.value='react-native-paper']",
  message: 'A re-export bundles a second copy of Paper. Import the name, then export it.',
};

/** Forbids `files` to import from the `src/` directories named in `upperLayers`. */
function restrictImports(files, upperLayers) {
  const layerPatterns = upperLayers.map((layer) => ({
    regex: `^(\\.\\./)+${layer}/`,
    message: 'Imports run one way: screens, components, hooks, stores, services, utils and constants.',
  }));
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...PACKAGE_ROOTS, PAPER_THEMES], patterns: [DEV_PATTERN, ...layerPatterns] },
      ],
    },
  };
}

const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'contexts'];

module.exports = defineConfig([
  globalIgnores(['dist', 'server', 'test-results', '**/.expo', 'src/services/api/generated']),
  expoConfig,
  prettierConfig,
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': ['error', PAPER_RE_EXPORT],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'supportedValuesOf' },
        ].map((property) => ({ ...property, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  restrictImports(['index.js', 'src/**'], []),
  restrictImports(['src/components/**'], ['screens']),
  restrictImports(['src/hooks/**'], ['screens']),
  restrictImports(['src/stores/**', 'src/services/**'], VIEW_LAYERS),
  restrictImports(
    ['src/utils/**', 'src/constants/**'],
    [...VIEW_LAYERS, 'stores', 'services(?!/api/generated)'],
  ),
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/__tests__/**', 'jest/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.config.js', 'scripts/**', 'plugins/**', 'e2e/**', 'jest/**'],
    languageOptions: { globals: globals.node },
  },
]);
