import expo from 'eslint-config-expo/flat.js';

// Lowest first. A folder may import from the layers before its own, and from no other folder.
const BACKEND = [
  ['support'],
  ['database'],
  ['platform'],
  ['audit'],
  ['communities'],
  ['accounts'],
  ['passes'],
  ['gate', 'people'],
  ['units', 'roster', 'realtime', 'http'],
  ['pages'],
  ['console'],
  ['server'],
  ['cli'],
];
const FRONTEND = [
  ['services'],
  ['stores'],
  ['hooks', 'theme'],
  ['components/ui'],
  ['components/shell', 'components/events'],
  ['components/form'],
  ['auth', 'gate', 'household', 'passes', 'settings', 'unit'].map((name) => `components/${name}`),
  ['app'],
];
const GUARD_STORES = {
  regex: '^@/stores/(gate|gate-lists|check-in|confirmation|pin-result)$',
  message: "Only the guard's screens may use the guard's stores.",
};

const oneWay = (root, layers, ownPatterns = () => []) =>
  layers.flatMap((layer, level) =>
    layer.map((folder) => {
      const barred = layers
        .slice(level)
        .flat()
        .filter((other) => other !== folder);
      const names = barred.map((name) => name.replace('components/', '(components/)?'));
      const upward = {
        regex: `^(@/|(\\.\\./)+)(${[...names, '.*(backend|frontend)'].join('|')})/`,
        message: `${folder} may import only from the layers below it: see docs/architecture.md.`,
      };
      return {
        files: [`${root}/${folder}/**`],
        ignores: ['**/*.test.ts'],
        rules: {
          'no-restricted-imports': ['error', { patterns: [upward, ...ownPatterns(folder)] }],
        },
      };
    }),
  );

export default [
  { ignores: ['dist', 'data', 'test-results', 'frontend/{.expo,android,ios}'] },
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
  ...oneWay('backend/src', BACKEND),
  ...oneWay('frontend', FRONTEND, (folder) =>
    /^components\/(?!gate)/.test(folder) ? [GUARD_STORES] : [],
  ),
  {
    files: ['backend/src/*/routes.ts', 'backend/src/{console,pages,cli}/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]',
          message: "Tables are read and written in a domain's queries and actions.",
        },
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
