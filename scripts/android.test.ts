import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import which from "which";
import { ROOT } from "./run";

const home = mkdtempSync(join(tmpdir(), "note-capture-review-home-"));
const keystore = join(home, ".note-capture-review/android.keystore");
const passwordFile = join(home, ".note-capture-review/android.password");
afterAll(() => rmSync(home, { recursive: true, force: true }));

// Stands in for Expo's command, which needs the Android SDK.
writeFileSync(join(home, "expo"), '#!/bin/sh\necho "expo $*"\n', { mode: 0o755 });

function runScript(name, { args = [], path = `${home}${delimiter}${process.env.PATH}` } = {}) {
  return spawnSync(process.execPath, ["--import", "tsx", `scripts/${name}.ts`, ...args], {
    cwd: ROOT,
    env: { ...process.env, HOME: home, PATH: path, JAVA_HOME: "" },
    encoding: "utf8",
  });
}

test("without Java, nothing is built and the message says what to install", () => {
  const { status, stdout, stderr } = runScript("android", { path: home });
  expect([status, stdout]).toEqual([1, ""]);
  expect(stderr).toContain("Install JDK 17");
});

const testWithJava = which.sync("keytool", { nothrow: true }) ? test : test.skip;

testWithJava("the first build makes a private key outside the checkout, once", () => {
  const { stdout } = runScript("android", { args: ["--variant", "release"] });
  expect(stdout).toContain(`Made your signing key in ${join(home, ".note-capture-review")}`);
  expect(stdout).toContain("Keep a copy");
  expect(stdout.match(/^expo .*/gm)).toEqual([
    "expo prebuild --platform android --no-install --no-clean",
    "expo run:android --variant release",
  ]);
  for (const file of [keystore, passwordFile]) expect(statSync(file).mode & 0o777).toBe(0o600);
  const listing = ["-list", "-keystore", keystore, "-storepass:file", passwordFile];
  expect(String(spawnSync("keytool", listing).stdout)).toMatch(/^personal, .*PrivateKeyEntry/m);

  const key = readFileSync(keystore);
  const again = runScript("android-key").stdout;
  expect(again).toMatch(/ANDROID_KEYSTORE_BASE64.*ANDROID_KEYSTORE_PASSWORD/s);
  expect(again).not.toContain(readFileSync(passwordFile, "utf8"));

  rmSync(passwordFile);
  expect(runScript("android").stderr).toContain("has lost its password");
  expect(readFileSync(keystore).equals(key)).toBe(true);
});

test.each([
  ["", "", 1],
  ["a2V5", "", 1],
  ["a2V5", "password", 0],
])(
  "with the secrets %j and %j, the workflow's first step ends with %i",
  (key, password, status) => {
    const workflow = readFileSync(join(ROOT, ".github/workflows/apk.yml"), "utf8");
    const firstStep = workflow.match(/steps:\n.*?run: \|\n(.*?)\n\n/s)[1];
    const env = { PATH: process.env.PATH, KEYSTORE: key, PASSWORD: password };
    const ended = spawnSync("bash", ["-c", firstStep], { env, encoding: "utf8" });
    const advice = /android:key.*ANDROID_KEYSTORE_BASE64 and ANDROID_KEYSTORE_PASSWORD/;
    expect([ended.status, advice.test(ended.stdout)]).toEqual([status, status === 1]);
  },
);
