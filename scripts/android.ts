import { run } from "./run";
import { ensureKey } from "./signing";

ensureKey();
// `expo run` would build an android/ folder as it finds it, with whatever key that names.
run("expo", ["prebuild", "--platform", "android", "--no-install", "--no-clean"]);
run("expo", ["run:android", ...process.argv.slice(2)], { input: "inherit" });
