const { readFileSync } = require("node:fs");
const { join } = require("node:path");
const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// The browser build runs SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");
config.resolver.sourceExts.push("po");
config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");

// SQLite's worker gets the app's own versions of two files: they survive a full disk, and copy blobs.
const REPLACED = new Map([
  ["./wa-sqlite/AccessHandlePoolVFS", "./src/platform/browser-file-pool.ts"],
  ["./wa-sqlite/sqlite-api", "./src/platform/browser-sqlite-api.ts"],
]);
config.resolver.resolveRequest = (context, name, platform) =>
  REPLACED.has(name)
    ? { type: "sourceFile", filePath: require.resolve(REPLACED.get(name)) }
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

// Only the app's own views take `className`. By default NativeWind wraps every library's too.
const styled = withNativewind(config, { globalClassNamePolyfill: false });
const plainly = styled.resolver.resolveRequest;
const withClassNames = withNativewind(config).resolver.resolveRequest;
styled.resolver.resolveRequest = (context, name, platform) => {
  const isOwn = context.originModulePath.startsWith(join(__dirname, "src"));
  return (isOwn ? withClassNames : plainly)(context, name, platform);
};

if (process.env.SHARED_TRANSFORMS) {
  styled.transformer.ownTransformerPath = styled.transformerPath;
  styled.transformerPath = require.resolve("./scripts/checks/shared-transformer");
}

module.exports = styled;
