import { join } from "node:path";
import spawn from "cross-spawn";

export const ROOT = join(__dirname, "..");

/** Keeps Expo's commands from calling out. */
const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

type RunOptions = { cwd?: string; env?: Record<string, string>; input?: "ignore" | "inherit" };

/** Runs a program to its end with its output shown, and throws unless it succeeds. */
export function run(program: string, args: string[], options: RunOptions = {}): void {
  const { cwd = ROOT, env, input = "ignore" } = options;
  const { error, status, signal } = spawn.sync(program, args, {
    cwd,
    env: { ...process.env, ...OFFLINE, ...env },
    stdio: [input, "inherit", "inherit"],
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${program} ${args.join(" ")} failed (${status ?? signal}).`);
}
