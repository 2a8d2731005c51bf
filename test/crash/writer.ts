// Writes to the database at the given path until it is killed, and prints each finished step.
import { randomUUID } from "node:crypto";
import { openLibrary } from "../support/library";
import { bodiesOfStep } from "./steps";

async function writeForever(path: string, firstStep: number) {
  const { add, store } = await openLibrary({ path });
  for (let step = firstStep; ; step++) {
    const [first, ...others] = bodiesOfStep(step);
    const source = String(step);
    if (others.length === 0) await add(first, { source });
    else {
      const createdAt = new Date().toISOString();
      const fields = { source, typeId: null, createdAt, updatedAt: createdAt, deleted: false };
      const notes = [first, ...others].map((body) => ({
        id: randomUUID(),
        body,
        ...fields,
        deviceId: "other",
      }));
      await store.applyMerge([], notes);
    }
    // The next step waits until the pipe has taken this line, so that none dies with the process.
    await new Promise((resolve) => process.stdout.write(`${step}\n`, resolve));
  }
}

void writeForever(process.argv[2], Number(process.argv[3]));
