// Runs the flows in .maestro. They wipe the app's data, so only an emulator is ever addressed.
import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { join, parse } from "node:path";
import { expo } from "../app.json";
import { FOLDER, LIBRARY_FILE, libraryExport, SHARED_TEXT } from "./flow-library";
import { ROOT, run } from "./run";

const FLOWS = join(ROOT, ".maestro/flows");
const RESULTS = join(ROOT, "test-results/flows");
const APP = expo.android.package;

const emulator = execFileSync("adb", ["-e", "get-serialno"], { encoding: "utf8" }).trim();
const adb = (...args: string[]): void => run("adb", ["-s", emulator, ...args]);

function pushLibrary(): void {
  const folder = `/sdcard/Download/${FOLDER}`;
  mkdirSync(RESULTS, { recursive: true });
  writeFileSync(join(RESULTS, LIBRARY_FILE), libraryExport());
  adb("shell", `rm -rf ${folder} && mkdir -p ${folder}`);
  adb("push", join(RESULTS, LIBRARY_FILE), folder);
}

function sendShare(): void {
  const intent = `-a android.intent.action.SEND -t text/plain -p ${APP}`;
  adb("shell", `pm clear ${APP}`);
  adb("shell", `am start ${intent} --es android.intent.extra.TEXT '${SHARED_TEXT}'`);
}

pushLibrary();
for (const file of readdirSync(FLOWS)) {
  const { name } = parse(file);
  const test = ["test", "--test-output-dir", join(RESULTS, name), join(FLOWS, file)];
  try {
    if (name === "share") sendShare();
    run("maestro", ["--device", emulator, ...test], { env: { MAESTRO_CLI_NO_ANALYTICS: "1" } });
  } catch (error) {
    // The other flows still have something to show.
    console.error(`The flow ${name} failed. ${error}`);
    process.exitCode = 1;
  }
}
