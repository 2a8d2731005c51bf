import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

// Android makes an ended activity again from the intent that first opened it, link and all.
const FORGET_OLD_LINK = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.setData(null)`;

// The tap that caused this comes next, before JavaScript listens, and React Native drops it.
const KEEP_NEW_LINK = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const FIXES = [
  { tag: "forget-old-link", anchor: /override fun onCreate\(/, newSrc: FORGET_OLD_LINK },
  { tag: "keep-new-link", anchor: /^class MainActivity/, newSrc: KEEP_NEW_LINK },
];

/** Makes `Linking.getInitialURL()`, which reads the activity's intent, give the link just tapped. */
const withLatestLink: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const fix of FIXES) {
      const src = mod.modResults.contents;
      const merged = CodeGenerator.mergeContents({ ...fix, src, offset: 1, comment: "//" });
      mod.modResults.contents = merged.contents;
    }
    return mod;
  });

export default withLatestLink;
