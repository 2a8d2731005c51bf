import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

type IntentFilter = AndroidConfig.Manifest.ManifestIntentFilter;

const SHARE_ACTIVITY = "expo.modules.androidcapture.ShareActivity";

const TEXT_SELECTION: IntentFilter = {
  action: [{ $: { "android:name": "android.intent.action.PROCESS_TEXT" } }],
  category: [{ $: { "android:name": "android.intent.category.DEFAULT" } }],
  data: [{ $: { "android:mimeType": "text/plain" } }],
};

function isShare({ action = [] }: IntentFilter): boolean {
  return action.some(({ $ }) => $["android:name"].startsWith("android.intent.action.SEND"));
}

/**
 * Moves expo-share-intent's filters to the local module's activity, and adds the text-selection
 * action. List it before expo-share-intent: manifest plugins run from last to first.
 */
const withShareActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const filters = main["intent-filter"] ?? [];
    main["intent-filter"] = filters.filter((filter) => !isShare(filter));
    application.activity = [
      ...(application.activity ?? []).filter(({ $ }) => $["android:name"] !== SHARE_ACTIVITY),
      {
        $: {
          "android:name": SHARE_ACTIVITY,
          "android:label": "@string/save_as_note",
          "android:exported": "true",
          "android:theme": "@android:style/Theme.NoDisplay",
          // Apart from the app's task and from Recents, so that nothing can start it a second time.
          "android:taskAffinity": "",
          "android:excludeFromRecents": "true",
        },
        "intent-filter": [...filters.filter(isShare), TEXT_SELECTION],
      },
    ];
    return mod;
  });

export default withShareActivity;
