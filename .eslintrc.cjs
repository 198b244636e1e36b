module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'mobile/android', 'mobile/ios'],
  overrides: [
    {
      files: ['domain/src/**', 'server/src/**', 'mobile/src/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
  ],
};
