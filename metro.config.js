const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// The browser build runs SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");
config.resolver.sourceExts.push("po");
config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");

module.exports = withNativewind(config);
