import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { homedir, tmpdir } from "node:os";
import { join } from "node:path";
import plist from "@expo/plist";
import { XML } from "expo/config-plugins";
import { globSync } from "tinyglobby";
import { version } from "../package.json";
import { ROOT } from "../scripts/run";

const PACKAGE = "app.notecapturereview";
const MAIN = "android/app/src/main";
const SOURCES = `${MAIN}/java/app/notecapturereview`;
const project = mkdtempSync(join(tmpdir(), "note-capture-review-prebuild-"));

const read = (path) => readFileSync(join(project, path), "utf8");
const readXml = (path) => XML.parseXMLAsync(read(path));
const readPlist = (path) => plist.parse(read(path));
const nameOf = (element) => element.$["android:name"];
const named = (elements, name) => elements.find((element) => nameOf(element) === name);
const shortName = (element) => nameOf(element).split(".").at(-1);
const isRemoved = (element) => element.$["tools:node"] === "remove";
const summary = ({ action, category = [], data = [] }) =>
  [...[...action, ...category].map(shortName), ...data.flatMap(({ $ }) => Object.values($))].join(
    " ",
  );

function expo(bin, ...args) {
  return execFileSync(process.execPath, [join(ROOT, "node_modules/expo/bin", bin), ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_GIT_STATUS: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

let manifest = null;
let application = null;
let expoModules = [];
let libraryManifests = [];

/** The elements that Gradle's merge would keep, from the app and from every linked library. */
function merged(pick) {
  const removed = pick(manifest).filter(isRemoved).map(shortName);
  return [manifest, ...libraryManifests]
    .flatMap((each) => pick(each) ?? [])
    .filter((element) => !removed.includes(shortName(element)));
}

beforeAll(async () => {
  for (const path of ["app.json", "package.json", "assets", "modules", "plugins"]) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, "node_modules"), join(project, "node_modules"), "junction");
  // Twice, since a second prebuild works on the first one's files and must add nothing again.
  expo("cli", "prebuild", "--no-install");
  expo("cli", "prebuild", "--no-install", "--no-clean");
  ({ manifest } = await readXml(`${MAIN}/AndroidManifest.xml`));
  [application] = manifest.application;

  const linked = (command) => JSON.parse(expo("autolinking", command, "-p", "android", "--json"));
  expoModules = linked("resolve").modules.flatMap(({ projects }) => projects);
  const others = Object.values(linked("react-native-config").dependencies);
  const paths = [...expoModules, ...others.map(({ platforms }) => platforms.android)].flatMap(
    ({ sourceDir }) =>
      globSync("src/main/AndroidManifest*.xml", { cwd: sourceDir, absolute: true }),
  );
  libraryManifests = await Promise.all(
    paths.map(async (path) => (await XML.readXMLAsync({ path })).manifest || {}),
  );
}, 240_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe("Android", () => {
  test("shares and selections go to the share activity, and links to the app", () => {
    const filters = Object.fromEntries(
      application.activity.map((each) => [shortName(each), each["intent-filter"]?.map(summary)]),
    );
    expect(application.activity).toHaveLength(3);
    expect(filters).toEqual({
      MainActivity: ["MAIN LAUNCHER", "VIEW DEFAULT BROWSABLE notecapture"],
      ShareActivity: [
        "SEND DEFAULT text/* */*",
        "SEND_MULTIPLE DEFAULT */*",
        "PROCESS_TEXT DEFAULT text/plain",
      ],
    });
    expect(
      named(application.activity, "expo.modules.androidcapture.ShareActivity").$,
    ).toMatchObject({
      "android:label": "@string/save_as_note",
      "android:exported": "true",
      "android:taskAffinity": "",
      "android:excludeFromRecents": "true",
    });
  });

  test("the app has one task, and its window resizes for the keyboard", () => {
    expect(named(application.activity, ".MainActivity").$).toMatchObject({
      "android:launchMode": "singleTask",
      "android:windowSoftInputMode": "adjustResize",
    });
  });

  test("a restored activity forgets its old link, and keeps the one that comes next", () => {
    const activity = read(`${SOURCES}/MainActivity.kt`);
    expect(activity.match(/override fun onNewIntent\(.*\n\s*setIntent\(intent\)/g)).toHaveLength(1);
    expect(activity.match(/intent\.setData\(null\)/g)).toHaveLength(1);
    expect(activity).toMatch(
      /fun onCreate\([^}]*LAUNCHED_FROM_HISTORY[^}]*savedInstanceState != null.*setData\(null\)[^}]*super\.onCreate/,
    );
  });

  test("a release is signed with the personal key or not at all", () => {
    const gradle = read("android/app/build.gradle");
    const release = gradle.match(/buildTypes \{.*?release \{([^}]*)/s)[1];
    expect(release.match(/signingConfig .*/g)).toEqual([
      "signingConfig = signingConfigs.findByName('personal')",
    ]);
    expect(gradle.match(/personal \{\s+storeFile .*/g)).toEqual([
      expect.stringContaining(join(homedir(), ".note-capture-review/android.keystore")),
    ]);
  });

  test("autolinking finds the local module and the project that it depends on", () => {
    expect(expoModules.find(({ name }) => name === "android-capture")).toMatchObject({
      modules: [{ classifier: "expo.modules.androidcapture.AndroidCaptureModule" }],
      packages: ["expo.modules.androidcapture.AndroidCapturePackage"],
    });
    expect(expoModules.map(({ name }) => name)).toContain("expo-share-intent");
  });

  test("the launcher's shortcut opens a new note, and ends no running activity", async () => {
    const declared = named(application.activity, ".MainActivity")["meta-data"];
    expect(declared.map(({ $ }) => $)).toEqual([
      { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" },
    ]);
    const [shortcut] = (await readXml(`${MAIN}/res/xml/shortcuts.xml`)).shortcuts.shortcut;
    expect(shortcut.$["android:shortcutShortLabel"]).toBe("@string/new_note");
    expect(shortcut.intent[0].$).toEqual({
      "android:action": "android.intent.action.VIEW",
      "android:data": "notecapture://new",
      "android:targetPackage": PACKAGE,
      "android:targetClass": `${PACKAGE}.ShortcutActivity`,
    });
    expect(named(application.activity, ".ShortcutActivity").$).toMatchObject({
      "android:taskAffinity": "",
      "android:theme": "@android:style/Theme.NoDisplay",
    });
    expect(read(`${SOURCES}/ShortcutActivity.kt`)).toContain(`package ${PACKAGE}\n`);
  });

  test("the system's labels are in English and Simplified Chinese", async () => {
    async function labels(folder) {
      const { resources } = await readXml(`${MAIN}/res/${folder}/labels.xml`);
      return Object.fromEntries(resources.string.map(({ $, _ }) => [$.name, _]));
    }
    const [english, chinese] = [await labels("values"), await labels("values-b+zh+Hans")];
    expect(english).toMatchObject({ save_as_note: "Save as note", new_note: "New note" });
    expect(chinese).toMatchObject({ save_as_note: "保存为笔记", new_note: "新建笔记" });
    expect(Object.keys(chinese)).toEqual(Object.keys(english));
  });

  test("the app and its libraries together ask for exactly these permissions", () => {
    const asked = merged((each) => each["uses-permission"]).map(shortName);
    expect([...new Set(asked)].sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "INTERNET",
      "RECEIVE_BOOT_COMPLETED",
      "WAKE_LOCK",
    ]);
  });

  test("senders, mail apps and speech engines are visible", () => {
    const queries = [manifest, ...libraryManifests].flatMap((each) => each.queries ?? []);
    expect(queries.flatMap(({ intent = [] }) => intent.map(summary))).toEqual(
      expect.arrayContaining(["MAIN LAUNCHER", "SENDTO mailto", "TTS_SERVICE"]),
    );
  });

  test("nothing goes to the cloud, and the databases go straight to a new phone", async () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/backup_rules",
      "android:hasFragileUserData": "true",
    });
    const rules = (await readXml(`${MAIN}/res/xml/backup_rules.xml`))["data-extraction-rules"];
    const rule = (domain, path = ".") => ({ $: { domain, path } });
    const everything = ["root", "file", "database", "sharedpref", "external"];
    expect(rules).toEqual({
      "cloud-backup": [{ exclude: everything.map((domain) => rule(domain)) }],
      "device-transfer": [{ include: [rule("file", "SQLite"), rule("database")] }],
    });
    expect(
      read("node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt"),
    ).toContain('context.filesDir.canonicalPath + File.separator + "SQLite"');
  });

  test("sync may use plain HTTP, at a target that needs no local-network permission", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
    const target = read("android/gradle.properties").match(/^android.targetSdkVersion=(\d+)/m)[1];
    // From 37, sync needs ACCESS_LOCAL_NETWORK, declared and asked for.
    expect(Number(target)).toBeLessThan(37);
  });

  test("the widget's receiver is private, and is woken every 30 minutes", async () => {
    expect(application.receiver.map(({ $ }) => $)).toMatchObject([
      { "android:name": ".widget.Note", "android:exported": "false" },
    ]);
    const widget = (await readXml(`${MAIN}/res/xml/widgetprovider_note.xml`))["appwidget-provider"];
    expect(widget.$).toMatchObject({
      "android:updatePeriodMillis": "1800000",
      "android:widgetCategory": "home_screen",
    });
  });

  test("the only exported provider serves pictures by their random names alone", () => {
    const providers = merged((each) => each.application?.[0].provider);
    expect(providers.map(({ $ }) => $).filter(($) => $["android:exported"] !== "false")).toEqual([
      {
        "android:name": ".widget.SecretNameImageProvider",
        "android:authorities": `${PACKAGE}.rnwidget.imageprovider`,
        "android:exported": "true",
      },
    ]);
    const guard = read(`${SOURCES}/widget/SecretNameImageProvider.kt`);
    expect(guard).toContain(`package ${PACKAGE}.widget`);
    expect(guard).toContain("if (!secretName.matches(name)) throw");
    const secretName = new RegExp(`^${guard.match(/Regex\("(.*)"\)/)[1]}$`);
    expect(`widget_7_mode_dark.${randomUUID()}.png`).toMatch(secretName);
    expect("widget_7_mode_dark.png").not.toMatch(secretName);
    const library = "node_modules/react-native-android-widget/android/src/main/java";
    expect(read(`${library}/com/reactnativeandroidwidget/RNWidget.java`)).toMatch(
      /prefix = "widget_" \+ widgetId \+ "_mode_" \+ mode \+ "\.";[^}]*prefix \+ java.util.UUID.randomUUID/,
    );
  });

  test("the version is package.json's, and the icon has a monochrome layer", () => {
    expect(read("android/app/build.gradle")).toContain(`versionName "${version}"`);
    expect(read(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain("<monochrome");
  });
});

test("both stores get a build number that rises with the version", () => {
  const [major, minor, patch] = version.split(".").map(Number);
  const number = major * 1e6 + minor * 1e3 + patch;
  expect(read("android/app/build.gradle")).toContain(`versionCode ${number}\n`);
  expect(readPlist("ios/NoteCaptureReview/Info.plist").CFBundleVersion).toBe(`${number}`);
  // Apple wants the extension's number to be the app's.
  expect(read("ios/NoteCaptureReview.xcodeproj/project.pbxproj")).toContain(
    `CURRENT_PROJECT_VERSION = "${number}"`,
  );
});

describe("iOS", () => {
  test.each([
    ["Saveasnote", ["1C8F.1"]],
    ["NoteCaptureReview", ["1C8F.1", "CA92.1"]],
  ])("%s declares that it uses an app group's defaults", (target, reasons) => {
    expect(readPlist(`ios/${target}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes).toEqual([
      {
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
        NSPrivacyAccessedAPITypeReasons: reasons,
      },
    ]);
  });

  test("the app starts from a scene, as iOS 27 demands", () => {
    const { UISceneConfigurations } = readPlist(
      "ios/NoteCaptureReview/Info.plist",
    ).UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    const delegate = read("ios/NoteCaptureReview/AppDelegate.swift");
    expect(delegate).toContain(
      "class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider",
    );
    expect(delegate).not.toContain("startReactNative");
  });

  test("the share extension finishes only after it has appeared, or the sender would freeze", () => {
    const controller = read("ios/Saveasnote/ShareViewController.swift");
    expect(controller).toContain("let hideView: Bool = false");
    expect(controller).toMatch(/func viewDidAppear[^}]*if !hideView \{\s+handleViewLoad/);
  });

  test("the share extension takes text and links, and no files", () => {
    const { NSExtension } = readPlist("ios/Saveasnote/ShareExtension-Info.plist");
    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      NSExtensionActivationSupportsWebPageWithMaxCount: 1,
    });
  });

  test("the extension is amended to keep every part and Safari's selection, and to log none", () => {
    const controller = read("ios/Saveasnote/ShareViewController.swift");
    expect(controller.match(/@generated begin \S+/g)).toEqual([
      "@generated begin no-log",
      "@generated begin keep-every-part",
    ]);
    expect(read("ios/Saveasnote/ShareExtensionPreprocessor.js")).toContain("metas.selection =");
  });

  test("the local network is the only thing asked for, in both languages", () => {
    const info = readPlist("ios/NoteCaptureReview/Info.plist");
    const asked = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
    expect(asked).toEqual(["NSLocalNetworkUsageDescription"]);
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
    expect(info.CFBundleLocalizations).toEqual(["en", "zh-Hans"]);
    expect(read("ios/NoteCaptureReview/Supporting/zh-Hans.lproj/InfoPlist.strings")).toContain(
      asked[0],
    );
  });

  test("the databases' folder is kept out of iCloud", () => {
    const delegate = read("ios/NoteCaptureReview/AppDelegate.swift");
    expect(delegate.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
    const entitlements = readPlist("ios/NoteCaptureReview/NoteCaptureReview.entitlements");
    expect(Object.keys(entitlements)).toEqual(["com.apple.security.application-groups"]);
  });
});
