const { readFileSync } = require("node:fs");
const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// The browser build runs SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");
config.resolver.sourceExts.push("po");
config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");

// SQLite's worker gets the app's own version of its file pool, which survives a full disk.
config.resolver.resolveRequest = (context, name, platform) =>
  name === "./wa-sqlite/AccessHandlePoolVFS"
    ? { type: "sourceFile", filePath: require.resolve("./src/platform/browser-file-pool.ts") }
    : context.resolveRequest(context, name, platform);

// A module runs when it is first used, so start-up does not pay for sync's curves or the sheets.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro keys a cached file on its own content, but these also shape what the file compiles to.
config.cacheVersion = JSON.stringify([
  getConfig(__dirname, { skipPlugins: true }).exp,
  ...["./babel.config.js", "./lingui.config.js", "./pnpm-lock.yaml"].map((path) =>
    readFileSync(require.resolve(path), "utf8"),
  ),
]);

const styled = withNativewind(config);

if (process.env.SHARED_TRANSFORMS) {
  styled.transformer.ownTransformerPath = styled.transformerPath;
  styled.transformerPath = require.resolve("./scripts/checks/shared-transformer");
}

module.exports = styled;
