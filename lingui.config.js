const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'fr', 'de'],
  catalogs: [{ path: '<rootDir>/src/text/catalogs/{locale}', include: ['<rootDir>/src'] }],
  format: formatter({ lineNumbers: false }),
};
