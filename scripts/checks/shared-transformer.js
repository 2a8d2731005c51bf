// Metro's transformer while the checks bundle for both phones. Metro would compile each file twice,
// though most come out the same. metro.config.js loads this only when SHARED_TRANSFORMS names a folder.
const { createHash } = require("node:crypto");
const { existsSync, readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

const SCRIPT = /\.[cm]?[jt]sx?$/;
/** The only ways in which a script's compiled form depends on the platform. */
const NAMES_PLATFORM = /Platform|EXPO_OS|use dom/;

exports.transform = async (config, projectRoot, path, data, options) => {
  const compile = () =>
    require(config.ownTransformerPath).transform(config, projectRoot, path, data, options);
  if (!SCRIPT.test(path) || NAMES_PLATFORM.test(data.toString())) return compile();

  const name = createHash("sha256").update(`${options.type} ${path}`).digest("hex");
  const shared = join(process.env.SHARED_TRANSFORMS, name);
  if (existsSync(shared)) return JSON.parse(readFileSync(shared, "utf8"));
  const result = await compile();
  writeFileSync(shared, JSON.stringify(result));
  return result;
};
