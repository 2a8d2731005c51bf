import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ROOT = join(__dirname, "../..");
const PEER = ["--import", "tsx", "scripts/peer.ts"];

/** `pnpm peer` in processes of its own, over a temporary library. Call `remove` afterwards. */
export function newPeer() {
  const folder = mkdtempSync(join(tmpdir(), "note-capture-review-peer-"));
  const file = join(folder, "notes.echonotes");
  const argsFor = (args: string[]) => [...PEER, ...args, "--data", folder];
  const stops: (() => Promise<unknown>)[] = [];

  function run(...args: string[]) {
    return new Promise<{ status: number; output: string }>((resolve) => {
      execFile(process.execPath, argsFor(args), { cwd: ROOT }, (error, out, err) =>
        resolve({ status: Number(error?.code ?? 0), output: (out + err).trim() }),
      );
    });
  }

  return {
    run,
    file,
    import(content: string) {
      writeFileSync(file, content);
      return run("import", file);
    },
    async export() {
      await run("export", file);
      return JSON.parse(readFileSync(file, "utf8"));
    },
    async host() {
      const child = spawn(process.execPath, argsFor(["host", "--port", "0"]), { cwd: ROOT });
      const closed = once(child, "close");
      let output = "";
      const stop = async () => {
        child.kill();
        await closed;
        return output;
      };
      stops.push(stop);
      await new Promise<void>((resolve, reject) => {
        for (const stream of [child.stdout, child.stderr]) {
          stream.on("data", (text) => {
            output += text;
            if (output.includes("Waiting")) resolve();
          });
        }
        closed.then(() => reject(new Error(output)));
      });
      const [, address = "", code = ""] = /Address: (\S+)\nCode: (\d{6})/.exec(output) ?? [];
      return { address, code, stop };
    },
    async remove() {
      for (const stop of stops) await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
