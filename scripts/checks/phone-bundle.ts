import { run } from "../run";

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

/** Bundles for a phone, which catches imports and syntax that only the browser accepts. */
export function exportPhoneBundle(platform: "android" | "ios"): void {
  const flags = hasHermesCompiler ? [] : ["--no-bytecode"];
  run("expo", ["export", "--platform", platform, "--output-dir", `dist/${platform}`, ...flags]);
}
