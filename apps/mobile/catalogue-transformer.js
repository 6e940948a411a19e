/** Compiles a `.po` catalogue into a module, for Jest and Vite. Metro uses Lingui's transformer. */
exports.process = (text, file) => {
  const { createCompiledCatalog } = require('@lingui/cli/api');
  const { format } = require('./lingui.config');
  const messages = Object.entries(format.parse(text)).map(([id, { message, translation }]) => [
    id,
    translation || message,
  ]);
  const { source, errors } = createCompiledCatalog(file, Object.fromEntries(messages), {
    namespace: 'json',
  });
  if (errors.length > 0) throw new Error(`${file}: ${errors[0].error.message}`);
  return { code: `module.exports = ${source};` };
};
