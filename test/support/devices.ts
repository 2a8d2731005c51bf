import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { selectEarlierVersions } from "@/core/library/earlier-version-rows";
import { selectLiveTypes } from "@/core/library/type-rows";
import { openLibrary } from "./library";
import { syncDirectly, versionsIn } from "./sync";

/** Three libraries whose clocks agree: whatever is done next, on any of them, is later. */
export async function openDevices() {
  const devices = [await openLibrary(), await openLibrary(), await openLibrary()];
  const { clock } = devices[0];
  for (const device of devices) {
    device.clock = clock;
    device.store.services.now = () => (clock.time += 1000);
  }
  return devices;
}

/**
 * Three libraries that 0.2.0 wrote. They shared two notes and two Kindle highlights. Then B renamed
 * the book, A brought in a grown file, and C undid a rename and a file. A and B could no longer sync.
 */
export async function openOldDevices(options = {}) {
  const folder = join(__dirname, "../fixtures/0.2.0/three-devices");
  const devices = [];
  for (const name of ["a", "b", "c"]) {
    // In place of a path, better-sqlite3 takes a file's bytes and opens them in memory.
    const path = gunzipSync(readFileSync(join(folder, `${name}.db.gz`)));
    devices.push(await openLibrary({ ...options, path }));
  }
  return devices;
}

/** A sync with no sockets, which must leave both sides equal. */
export async function syncEqual(host, joiner) {
  const result = await syncDirectly(host, joiner);
  expect(await versionsIn(joiner)).toEqual(await versionsIn(host));
  return result;
}

export async function typeNamesOn({ store }) {
  return (await store.read(selectLiveTypes)).map((type) => type.name);
}

/** A note as a person sees it. */
export async function shown({ store }, { id }) {
  const { body, source, typeId, deleted } = await store.get(id);
  const type = (await store.read(selectLiveTypes)).find((each) => each.id === typeId);
  return deleted ? "deleted" : { body, source, type: type?.name ?? null };
}

export function versionsOf({ store }, { id }) {
  return store.read(selectEarlierVersions, id);
}
