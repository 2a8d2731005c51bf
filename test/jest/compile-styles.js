const { mkdir, readFile, writeFile } = require("node:fs/promises");
const { dirname, join } = require("node:path");
const tailwind = require("@tailwindcss/postcss");
const postcss = require("postcss");
const { compile } = require("react-native-css/compiler");

/** Compiles the app's CSS to native styles once per run, for `styles.ts` to load in each test. */
module.exports = async (_globalConfig, { rootDir }) => {
  const from = join(rootDir, "src/global.css");
  const to = join(rootDir, "node_modules/.cache/native-styles.json");
  const { css } = await postcss(tailwind()).process(await readFile(from, "utf8"), { from });
  await mkdir(dirname(to), { recursive: true });
  await writeFile(to, JSON.stringify(compile(css, {}).stylesheet()));
};
