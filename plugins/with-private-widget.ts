import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/** Swaps the widget library's image provider for one that serves only names nobody can guess. */
const withPrivateWidget: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const open = {
      "android:name": "com.reactnativeandroidwidget.RNWidgetImageProvider",
      "tools:node": "remove",
    };
    const guarded = {
      "android:name": ".widget.SecretNameImageProvider",
      // The library builds its image URIs on this authority.
      "android:authorities": `${mod.android?.package}.rnwidget.imageprovider`,
      "android:exported": "true",
    };
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(application, { provider: [{ $: open }, { $: guarded }] });
    return mod;
  });

export default withPrivateWidget;
