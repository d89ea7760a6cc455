const { formatter } = require('@lingui/format-po');

module.exports = {
  locales: ['ar', 'en'],
  sourceLocale: 'en',
  format: formatter({ origins: false }),
  catalogs: [
    {
      path: '<rootDir>/src/i18n/catalogs/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/*.d.ts'],
    },
  ],
};
