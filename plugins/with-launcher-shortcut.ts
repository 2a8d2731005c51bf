import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/** Offers "New note" on a long press of the app's icon. */
const withLauncherShortcut: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const shortcuts = {
      $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" },
    };
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(main, { "meta-data": [shortcuts] });
    return mod;
  });

export default withLauncherShortcut;
