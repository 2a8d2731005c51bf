import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";
import { globSync } from "tinyglobby";

/** Copies plugins/android into the app's sources, with APP_PACKAGE filled in. */
const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const appPackage = mod.android?.package ?? "";
      const source = join(mod.modRequest.projectRoot, "plugins/android");
      const main = join(mod.modRequest.platformProjectRoot, "app/src/main");
      for (const file of globSync("**/*.{kt,xml}", { cwd: source })) {
        const target = join(main, file.replace(/^java/, join("java", ...appPackage.split("."))));
        const text = readFileSync(join(source, file), "utf8");
        mkdirSync(dirname(target), { recursive: true });
        writeFileSync(target, text.replaceAll("APP_PACKAGE", appPackage));
      }
      return mod;
    },
  ]);

export default withAndroidFiles;
