import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const FORWARDER = ".ShortcutActivity";

/** Offers "New note" on a long press of the app's icon. */
const withLauncherShortcut: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const shortcuts = {
      $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" },
    };
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(main, { "meta-data": [shortcuts] });
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.activity?.filter(({ $ }) => $["android:name"] !== FORWARDER) ?? [];
    const forwarder = {
      "android:name": FORWARDER,
      "android:exported": "false",
      "android:theme": "@android:style/Theme.NoDisplay",
      "android:taskAffinity": "",
      "android:excludeFromRecents": "true",
    } as const;
    application.activity = [...others, { $: forwarder }];
    return mod;
  });

export default withLauncherShortcut;
