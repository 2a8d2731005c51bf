const { createCompiledCatalog } = require("@lingui/cli/api");
const { basename, dirname } = require("node:path");
const { format, sourceLocale } = require("../../lingui.config");

/** Compiles a Lingui catalogue into a module, as Lingui's Metro transformer does for the app. */
module.exports = {
  process(source, filename) {
    const locale = basename(dirname(filename));
    const entries = Object.entries(format.parse(source, { locale, sourceLocale, filename }));
    const messages = Object.fromEntries(
      entries.map(([id, entry]) => [id, entry.translation || entry.message]),
    );
    return { code: createCompiledCatalog(locale, messages, { namespace: "cjs" }).source };
  },
};
