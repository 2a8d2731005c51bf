import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import fc from "fast-check";
import { countBySource, countByType } from "@/core/query/counts";
import { NO_FILTERS } from "@/core/query/filters";
import { openLibrary } from "../support/library";
import { tempDatabase } from "../support/temp-database";
import { bodiesOfStep } from "./steps";

const DATABASES = 5;
const KILLS_EACH = 10;

/** Kills a writer `delay` ms after its first step, and gives how many steps were acknowledged. */
async function writeUntilKilled(path, firstStep, delay) {
  const args = ["--import", "tsx", join(__dirname, "writer.ts"), path, String(firstStep)];
  const writer = spawn(process.execPath, args, { stdio: ["ignore", "pipe", "inherit"] });
  let printed = "";
  writer.stdout.on("data", (chunk) => (printed += chunk));
  writer.stdout.once("data", () => setTimeout(() => writer.kill("SIGKILL"), delay));
  const [, signal] = await once(writer, "close");
  expect(signal).toBe("SIGKILL");
  return Number(printed.trim().split("\n").at(-1)) + 1;
}

/** Checks that the database holds whole steps and nothing else, and gives how many. */
async function countWholeSteps(path) {
  const { store } = await openLibrary({ path });
  const { notes } = await store.changedSince(null);
  const bySource = await store.read((sql) => countBySource(sql, NO_FILTERS));
  const steps = Array.from({ length: bySource.size }, (_, step) => bodiesOfStep(step));
  const total = async (search) =>
    (await store.read((sql) => countByType(sql, { ...NO_FILTERS, search }))).total;

  expect(notes.map((note) => note.body).sort()).toEqual(steps.flat().sort());
  expect(bySource).toEqual(new Map(steps.map((bodies, step) => [String(step), bodies.length])));
  expect([await total(""), await total("end")]).toEqual([notes.length, notes.length]);
  expect(await store.read((sql) => sql.all("PRAGMA integrity_check"))).toEqual([
    { integrity_check: "ok" },
  ]);
  await store.close();
  return steps.length;
}

test("a writer killed at 50 random moments loses no acknowledged note and leaves no half", async () => {
  const delays = (seed) => fc.sample(fc.noBias(fc.nat(40)), { seed, numRuns: KILLS_EACH });
  const lives = Array.from({ length: DATABASES }, async (_, database) => {
    const path = tempDatabase(String(database));
    let stored = 0;
    for (const delay of delays(database)) {
      const acknowledged = await writeUntilKilled(path, stored, delay);
      stored = await countWholeSteps(path);
      // The kill can fall between a commit and its acknowledgement.
      expect([acknowledged, acknowledged + 1]).toContain(stored);
    }
  });
  await Promise.all(lives);
}, 180_000);
