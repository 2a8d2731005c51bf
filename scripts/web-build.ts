import { createHash } from "node:crypto";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { globSync } from "tinyglobby";
import { WEB_BUILD } from "../bin/command";
import { ROOT, run } from "./run";

const INPUTS = [
  "{assets,modules,patches,plugins,public,src}/**",
  "{app,babel,lingui,metro,postcss}.config.*",
  "{app.json,index.ts,package.json,pnpm-lock.yaml,tsconfig.json}",
];
const NOT_INPUTS = ["**/*.test.*", "modules/*/{android,ios}/**"];

/** Inside the build, so that deleting the build forgets it too. */
const STAMP = join(WEB_BUILD, "inputs.sha256");

function hashInputs(): string {
  const hash = createHash("sha256");
  for (const path of globSync(INPUTS, { cwd: ROOT, ignore: NOT_INPUTS }).sort()) {
    const content = readFileSync(join(ROOT, path));
    hash.update(`${path}\0${content.length}\0`).update(content);
  }
  return hash.digest("hex");
}

/** Exports the browser build, unless the last one was made from the same files. */
export function buildWeb(): void {
  const inputs = hashInputs();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === inputs) return;
  rmSync(STAMP, { force: true });
  run("expo", ["export", "--platform", "web", "--output-dir", WEB_BUILD]);
  writeFileSync(STAMP, inputs);
}
