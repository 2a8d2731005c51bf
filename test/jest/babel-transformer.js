const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const babelJest = require("babel-jest");

/**
 * Babel, with one cache for the Android and the iOS tree, where Jest would keep one for each.
 * Outside a release build, the platform changes only the files that read `EXPO_OS`.
 * `presets` are for the app's own source.
 */
exports.createTransformer = ({ platform, presets }) => {
  const caller = { name: "metro", bundler: "jest", engine: "hermes", supportsReactCompiler: true };
  const overrides = [{ include: join(__dirname, "../../src"), presets }];
  const own = babelJest.createTransformer({ overrides, caller: { ...caller, platform } });
  const common = babelJest.createTransformer({
    overrides,
    caller: { ...caller, platform: "android" },
  });
  const transformerOf = (source) => (source.includes("EXPO_OS") ? own : common);

  const getCacheKey = (source, path, options) =>
    transformerOf(source).getCacheKey(source, path, { ...options, configString: "" });

  function transform(source, path, options) {
    const folder = join(options.config.cacheDirectory, "babel-for-both-phones");
    const cached = join(folder, getCacheKey(source, path, options));
    if (existsSync(cached)) return JSON.parse(readFileSync(cached, "utf8"));
    const result = transformerOf(source).process(source, path, options);
    // Renamed into place, so that another worker never reads half of it.
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
    renameSync(`${cached}.${process.pid}`, cached);
    return result;
  }

  return { canInstrument: true, getCacheKey, process: transform };
};
