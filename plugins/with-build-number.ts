import type { ConfigPlugin } from "expo/config-plugins";

/** A store takes a release only with a higher number than the last. 1.2.3 gives 1002003. */
const withBuildNumber: ConfigPlugin = (config) => {
  const parts = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/.exec(config.version ?? "");
  if (!parts) throw new Error(`The version must be three numbers below 1000: ${config.version}`);
  const versionCode = parts.slice(1).reduce((code, part) => code * 1000 + Number(part), 0);
  return {
    ...config,
    android: { ...config.android, versionCode },
    ios: { ...config.ios, buildNumber: String(versionCode) },
  };
};

export default withBuildNumber;
