const { readdirSync } = require('node:fs');
const { basename, join } = require('node:path');
const { formatter } = require('@lingui/format-po');

module.exports = {
  rootDir: __dirname,
  sourceLocale: 'en',
  locales: readdirSync(join(__dirname, 'locales')).map((file) => basename(file, '.po')),
  catalogs: [{ path: '<rootDir>/locales/{locale}', include: ['<rootDir>/src/strings'] }],
  orderBy: 'origin',
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
};
