import expo from 'eslint-config-expo/flat.js';

export default [
  { ignores: ['dist', 'data', 'test-results', 'frontend/.expo'] },
  ...expo,
  {
    rules: {
      // TypeScript resolves every import itself, platform twins and path aliases included.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['contract/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/backend/**', '**/frontend/**'] }],
    },
  },
];
