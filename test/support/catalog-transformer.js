const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');

/** Compiles a `.po` catalog for Jest, as Lingui's transformer does for Metro. */
module.exports = {
  process(sourceText) {
    const entries = Object.entries(formatter().parse(sourceText, {}));
    const messages = Object.fromEntries(entries.map(([id, entry]) => [id, entry.translation]));
    return { code: createCompiledCatalog('', messages, { namespace: 'cjs' }).source };
  },
};
