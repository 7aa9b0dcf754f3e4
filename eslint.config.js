const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescript = require('typescript-eslint');

module.exports = [
  {ignores: ['android', 'ios', 'build', 'coverage', 'screenshots', 'vendor']},
  ...reactNativeConfig,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {'no-empty': 'error', 'no-void': 'off'},
  },
  {
    files: ['**/*.{mjs,mts}'],
    languageOptions: {parser: typescript.parser, sourceType: 'module'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/domain/ocr/labels/**'],
    rules: {
      // React Compiler relies on these.
      'react-hooks/globals': 'error',
      'react-hooks/immutability': 'error',
      'react-hooks/purity': 'error',
      'react-hooks/refs': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(Literal, JSXText)[value=/\\w'\\w/], TemplateElement[value.raw=/\\w'\\w/]",
          message: 'Use a curly apostrophe (’) in user-facing text.',
        },
      ],
    },
  },
];
