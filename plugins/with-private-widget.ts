import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const HOME = "android.intent.category.HOME";

/** Swaps the widget library's image provider, which any app can read, for one that asks who calls. */
const withPrivateWidget: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const open = {
      "android:name": "com.reactnativeandroidwidget.RNWidgetImageProvider",
      "tools:node": "remove",
    };
    const guarded = {
      "android:name": ".widget.LauncherOnlyImageProvider",
      // The library builds its image URIs on this authority.
      "android:authorities": `${mod.android?.package}.rnwidget.imageprovider`,
      "android:exported": "true",
    };
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(application, { provider: [{ $: open }, { $: guarded }] });

    // Android tells which launcher is chosen only to an app that declares this query.
    const queried = manifest.queries.flatMap(({ intent = [] }) => intent);
    if (!queried.some(({ category }) => category?.[0]?.$["android:name"] === HOME)) {
      const action = [{ $: { "android:name": "android.intent.action.MAIN" } }];
      manifest.queries.push({ intent: [{ action, category: [{ $: { "android:name": HOME } }] }] });
    }
    return mod;
  });

export default withPrivateWidget;
