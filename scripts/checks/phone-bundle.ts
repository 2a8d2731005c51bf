import { join } from "node:path";
import { ROOT, run } from "../run";
import type { Tally } from "./tally";
import { inTempFolder } from "./temp-folder";

const PLATFORMS = ["android", "ios"];

// React Native ships no Hermes compiler for Linux on Arm.
const HERMES_COMPILERS: Record<string, string> = {
  "darwin arm64": "osx-bin/hermesc",
  "darwin x64": "osx-bin/hermesc",
  "linux x64": "linux64-bin/hermesc",
  "win32 x64": "win64-bin/hermesc.exe",
};

/** With the command that Gradle and Xcode run for a release. */
export function bundleFor(platform: string, bundle: string, sharedTransforms = ""): void {
  const release = ["--dev", "false", "--minify", "false", "--entry-file", "index.ts"];
  run("expo", ["export:embed", "--platform", platform, "--bundle-output", bundle, ...release], {
    env: { SHARED_TRANSFORMS: sharedTransforms },
  });
}

/** Catches syntax that Hermes refuses. Optimising would take seven times as long. */
function compileWithHermes(bundle: string): void {
  const compiler = HERMES_COMPILERS[`${process.platform} ${process.arch}`];
  if (!compiler) return;
  const hermesc = join(ROOT, "node_modules/hermes-compiler/hermesc", compiler);
  run(hermesc, ["-w", "-O0", "-emit-binary", "-out", `${bundle}.hbc`, bundle]);
}

/** Makes each phone's release bundle, compiles it, and uses the app in it. */
export function checkPhoneBundles(): Tally {
  return inTempFolder((folder) => {
    for (const platform of PLATFORMS) {
      const bundle = join(ROOT, `dist/${platform}/bundle.js`);
      bundleFor(platform, bundle, folder);
      compileWithHermes(bundle);
      run("tsx", ["test/bundle/run.ts", platform, bundle]);
    }
    return { passed: PLATFORMS.length, failed: 0 };
  });
}
