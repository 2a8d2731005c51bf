import { randomBytes } from "node:crypto";
import { chmodSync, existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import which from "which";
import { personalKey } from "../plugins/personal-key";
import { run } from "./run";

const { folder, keystore, passwordFile, alias } = personalKey;

function findKeytool(): string {
  const { JAVA_HOME } = process.env;
  const inJavaHome = JAVA_HOME && which.sync(join(JAVA_HOME, "bin/keytool"), { nothrow: true });
  const keytool = inJavaHome || which.sync("keytool", { nothrow: true });
  if (!keytool) throw new Error("The signing key is made by Java's keytool. Install JDK 17 first.");
  return keytool;
}

function makeKey(): void {
  const keytool = findKeytool();
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // A password that is there may belong to a key that is about to be put back, so it is kept.
  if (!existsSync(passwordFile)) {
    writeFileSync(passwordFile, randomBytes(24).toString("hex"), { mode: 0o600 });
  }
  run(keytool, [
    "-genkeypair",
    ...["-keystore", keystore, "-storetype", "PKCS12", "-storepass:file", passwordFile],
    ...["-alias", alias, "-dname", "CN=Note Capture Review"],
    ...["-keyalg", "RSA", "-keysize", "3072", "-validity", "36500"],
  ]);
  chmodSync(keystore, 0o600);
}

/** Makes the personal signing key unless it is there, and says where it is and why it matters. */
export function ensureKey(): void {
  const isNew = !existsSync(keystore);
  if (isNew) makeKey();
  if (!existsSync(passwordFile)) {
    throw new Error(`${keystore} has lost its password. Put it back in ${passwordFile}.`);
  }
  console.log(`
${isNew ? "Made your signing key" : "Your signing key is"} in ${folder}
Keep a copy of that folder, and keep it private. Android takes an update only under the same key:
without it you would have to uninstall, which deletes the notes, and whoever has it can make an
update that reads them.
`);
}
