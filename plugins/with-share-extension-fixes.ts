import { readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { CodeGenerator, type ConfigPlugin, withFinalizedMod } from "expo/config-plugins";
import { globSync } from "tinyglobby";

// Of a text and a link shared together, the extension would keep only the one that comes last.
const KEEP_EVERY_PART = `      if attachments.count > 1,
        !attachments.contains(where: { $0.hasItemConformingToTypeIdentifier(self.propertyListType) })
      {
        var words: [String] = []
        var links: [String] = []
        for part in attachments where !part.hasItemConformingToTypeIdentifier(fileURLType) {
          if part.hasItemConformingToTypeIdentifier(urlContentType) {
            if let url = try? await part.loadItem(forTypeIdentifier: urlContentType) as? URL {
              links.append(url.absoluteString)
            }
          } else if let text = try? await part.loadItem(forTypeIdentifier: textContentType) as? String {
            words.append(text)
          }
        }
        let whole = (words + links).joined(separator: "\\n")
        if !whole.isEmpty {
          let storage = UserDefaults(suiteName: hostAppGroupIdentifier)
          storage?.set([whole], forKey: sharedKey)
          storage?.synchronize()
          redirectToHostApp(type: .text)
          return
        }
      }`;

// It would log what was shared. A function of the file's own hides Foundation's.
const NO_LOG = "private func NSLog(_ message: String) {}";

const FIXES = [
  { tag: "keep-every-part", anchor: /for \(index, attachment\) in/, newSrc: KEEP_EVERY_PART },
  { tag: "no-log", anchor: /^class ShareViewController/, newSrc: NO_LOG },
];

/** Amends the iOS extension that expo-share-intent writes. Prebuild fails if an anchor is gone. */
const withShareExtensionFixes: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    (mod) => {
      const cwd = mod.modRequest.platformProjectRoot;
      for (const path of globSync("*/ShareViewController.swift", { cwd, absolute: true })) {
        let src = readFileSync(path, "utf8");
        for (const fix of FIXES) {
          src = CodeGenerator.mergeContents({ ...fix, src, offset: 0, comment: "//" }).contents;
        }
        writeFileSync(path, src);
        // It declares Apple's reason for an app's own defaults, and uses those of an app group.
        const privacy = join(dirname(path), "PrivacyInfo.xcprivacy");
        writeFileSync(privacy, readFileSync(privacy, "utf8").replace("CA92.1", "1C8F.1"));
      }
      return mod;
    },
  ]);

export default withShareExtensionFixes;
