import { createCompiledCatalog, getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";

/** Throws unless every language has exactly the source's messages, translated and well formed. */
export async function checkCatalogues(): Promise<void> {
  const config = getConfig();
  const problems: string[] = [];
  for (const catalog of await getCatalogs(config)) {
    const used = await catalog.collect();
    if (!used) throw new Error("Lingui could not read the messages in the source.");
    for (const locale of config.locales) {
      const stored = (await catalog.read(locale)) ?? {};
      const translations: Record<string, string> = {};
      for (const [id, { message }] of Object.entries({ ...stored, ...used })) {
        const translation = stored[id]?.translation;
        if (!used[id]) problems.push(`${locale}: unused "${message}"`);
        else if (translation) translations[id] = translation;
        else problems.push(`${locale}: missing "${message}"`);
      }
      for (const { source } of createCompiledCatalog(locale, translations, {}).errors) {
        problems.push(`${locale}: malformed "${source}"`);
      }
    }
  }
  if (problems.length > 0) {
    throw new Error(`${problems.join("\n")}\nRun \`pnpm messages\`, then translate what is new.`);
  }
}
