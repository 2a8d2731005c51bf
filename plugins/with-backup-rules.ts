import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
} from "expo/config-plugins";

const EXCLUDE_DATABASE = `    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite")
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(noBackup)`;

/** From Android 12, `allowBackup: false` stops only the cloud, and these rules govern a transfer. */
const withAndroidTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/backup_rules";
    // Uninstalling then offers to keep the notes.
    application.$["android:hasFragileUserData"] = "true";
    return mod;
  });

/** expo-sqlite keeps its files in Documents, which iOS sends to iCloud. One flag covers a folder. */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE,
      tag: "no-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

const withBackupRules: ConfigPlugin = (config) => withoutIosBackup(withAndroidTransfer(config));

export default withBackupRules;
