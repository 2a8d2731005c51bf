import { findRecords } from "@/core/rescue/find-records";
import { storeRescued } from "@/core/rescue/rescue";
import { readLayouts } from "@/core/rescue/sort-rows";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { openLibrary } from "./library";

export const PAGE = 4096;

const layouts = readLayouts(openNodeSqlite(":memory:"));

/** Pages count from 1. */
export function zeroPage(file: Buffer, number: number) {
  return Buffer.from(file).fill(0, (number - 1) * PAGE, number * PAGE);
}

export async function findIn(file: Uint8Array, services, log?: Uint8Array, onProgress?) {
  return findRecords({ file, log, pageSize: PAGE }, await layouts, services, onProgress);
}

/** A fresh library with what can be read in a damaged one's bytes. `options` are `openLibrary`'s. */
export async function rescue(file: Uint8Array, { log = undefined, ...options } = {}) {
  const library = await openLibrary(options);
  const found = await findIn(file, library.store.services, log);
  await storeRescued(library.store, found, (code) => `Rescued type ${code}`);
  return library;
}
