const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const FEATURES = 'server/src/features';

// Imports run one way: mobile -> domain <- server, and in the app
// screens -> hooks -> services and stores -> platform.
const ban = (message, ...group) => ({ group, message });
const banLayers = folders => ({
  group: folders.map(folder => `**/${folder}/*`),
  message: 'This layer may not import from one above it.',
  allowTypeImports: true,
});
const banWorkspaces = (...names) =>
  ban(
    'The app and the server share only @flight-school/domain.',
    ...names.flatMap(name => [`**/${name}/src/*`, `@flight-school/${name}`]),
  );
const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
  },
});
const appLayer = (folders, ...above) =>
  restrictImports(
    folders.map(folder => `mobile/src/${folder}/**`),
    banWorkspaces('server'),
    banLayers(above),
  );

const restrictSyntax = (files, message, ...selectors) => ({
  files,
  rules: {
    'no-restricted-syntax': [
      'error',
      ...selectors.map(selector => ({ selector, message })),
    ],
  },
});

/** The names that a folder's tables.ts adds to `interface Tables`. */
function tablesOf(folder) {
  const file = path.join(__dirname, folder, 'tables.ts');
  const source = existsSync(file) ? readFileSync(file, 'utf8') : '';
  const body = /interface Tables \{([^]*?)\n {2}\}/.exec(source)?.[1] ?? '';
  return [...body.matchAll(/^ {4}(\w+):/gm)].map(([, name]) => name);
}

function ownTablesOnly(folder) {
  const own = `(${tablesOf(folder).join('|') || '-'})\\b`;
  return restrictSyntax(
    [`${folder}/**`],
    "A feature writes only the tables in its own tables.ts. Call the owner's use case.",
    `CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom|mergeInto|replaceInto)$/] > Literal[value!=/^${own}/]`,
    `TaggedTemplateExpression TemplateElement[value.raw=/(insert into|delete from|^\\s*update)\\s+"?(?!${own})\\w/i]`,
  );
}

const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'mobile/android', 'mobile/ios', 'mobile/vendor'],
  reportUnusedDisableDirectives: true,
  overrides: [
    {
      files: ['domain/src/**', 'server/src/**', 'mobile/src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['*.js', '*.cjs', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
    },
    { files: ['*.cjs', '*.config.js'], env: { node: true } },
    {
      files: ['*.ts'],
      excludedFiles: ['mobile/**'],
      // Playwright's fixtures call a function named `use`.
      rules: { 'react-hooks/rules-of-hooks': 'off', 'no-div-regex': 'off' },
    },
    {
      files: ['mobile/**'],
      // Navigators take their headers and icons as render props.
      rules: {
        'react/no-unstable-nested-components': [
          'error',
          { allowAsProps: true },
        ],
      },
    },
    {
      // These run under Vitest or Playwright, whose API is not Jest's.
      files: ['server/test/**', 'e2e/**'],
      rules: { 'jest/valid-expect': 'off', 'jest/no-disabled-tests': 'off' },
    },

    restrictImports(
      ['domain/src/**'],
      banWorkspaces('server', 'mobile'),
      ban('The domain does no I/O and draws nothing.', 'node:*', 'react*'),
    ),
    restrictSyntax(
      ['domain/src/**'],
      'The domain has no clock. Take the time as a parameter.',
      'MemberExpression[object.name="Date"][property.name="now"]',
      'NewExpression[callee.name="Date"][arguments.length=0]',
    ),
    restrictImports(['server/src/**'], banWorkspaces('mobile')),
    ...readdirSync(path.join(__dirname, FEATURES)).map(feature =>
      ownTablesOnly(`${FEATURES}/${feature}`),
    ),

    restrictImports(['mobile/src/**'], banWorkspaces('server')),
    appLayer(['components'], 'app'),
    appLayer(['hooks'], 'app', 'components'),
    appLayer(['services', 'store', 'utils'], 'app', 'components', 'hooks'),
    appLayer(['platform'], 'app', 'components', 'hooks', 'services', 'store'),
    {
      ...restrictSyntax(
        ['mobile/App.tsx', 'mobile/src/**'],
        'Take colours from the theme.',
        `Literal[value=${COLOUR}]`,
        `TemplateElement[value.raw=${COLOUR}]`,
        ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/^(fill|stroke)$|color$/i]) > Literal[value=/^(white|black|gr[ae]y|red|green|blue|yellow|orange)$/]',
      ),
      excludedFiles: ['mobile/src/styles/**', '*.test.*'],
    },
  ],
};
