import { CodeGenerator, type ConfigPlugin, withAppBuildGradle } from "expo/config-plugins";
import { personalKey } from "./personal-key";

const gradleFile = (path: string): string => `file('${path.replace(/[\\']/g, "\\$&")}')`;

const PERSONAL_KEY = `        if (${gradleFile(personalKey.keystore)}.exists()) {
            personal {
                storeFile ${gradleFile(personalKey.keystore)}
                storePassword ${gradleFile(personalKey.passwordFile)}.text.trim()
                keyAlias '${personalKey.alias}'
                keyPassword ${gradleFile(personalKey.passwordFile)}.text.trim()
            }
        }`;

// A debug build takes the key too, so that a release build can replace it and keep its notes.
const KEY_OF_BUILD = {
  debug: "signingConfigs.findByName('personal') ?: signingConfigs.debug",
  release: "signingConfigs.findByName('personal')",
};

function signWith(gradle: string, build: string, key: string): string {
  const choice = new RegExp(`(buildTypes \\{[^]*?\\b${build} \\{[^}]*?signingConfig ).*`);
  if (!choice.test(gradle)) throw new Error(`build.gradle names no key for the ${build} build.`);
  return gradle.replace(choice, `$1= ${key}`);
}

/**
 * Expo's template signs releases with its public debug key, so anyone could make an "update" that
 * reads the notes. This signs with the personal key, and without one leaves a release unsigned.
 */
const withPersonalKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    let gradle = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: PERSONAL_KEY,
      tag: "personal-key",
      anchor: /signingConfigs \{/,
      offset: 1,
      comment: "//",
    }).contents;
    for (const [build, key] of Object.entries(KEY_OF_BUILD)) gradle = signWith(gradle, build, key);
    mod.modResults.contents = gradle;
    return mod;
  });

export default withPersonalKey;
