import { open, rename, rm, stat } from "node:fs/promises";
import { createServer } from "node:net";
import { exportNotes } from "@/core/backup/export-notes";
import { importNotes } from "@/core/backup/import-notes";
import { selectEarlierVersions } from "@/core/library/earlier-version-rows";
import { selectTypes } from "@/core/library/type-rows";
import type { NoteStore } from "@/core/note-store";
import { countConflicts, selectConflicts } from "@/core/notes/earlier-versions";
import { addressSchema, formatAddress, splitAddress } from "@/core/sync/address";
import { startHost } from "@/core/sync/host";
import { joinHost } from "@/core/sync/join";
import { codeSchema } from "@/core/sync/pairing-code";
import { nodeCryptography as cryptography } from "@/platform/node/cryptography";
import { fileOnDisk } from "@/platform/node/files";
import { describeError, describeHost, describeResult, describeVersion } from "./sentences";

export async function host(store: NoteStore, ip: string, port: string): Promise<void> {
  // Port 0 asks for any free one.
  const address = addressSchema.parse({ ip, port: port === "0" ? "" : port });
  let lastLine = "";
  const started = await startHost({
    store,
    cryptography,
    createServer,
    address: port === "0" ? { ...address, port: 0 } : address,
    onChange(state) {
      const line = describeHost(state);
      if (line !== "" && line !== lastLine) console.log(line);
      lastLine = line;
    },
    onError: (error) => console.error(describeError(error)),
  });
  console.log(`Address: ${formatAddress(started.address)}\nCode: ${started.code}\nWaiting`);
  process.once("SIGINT", started.cancel).once("SIGTERM", started.cancel);
}

export async function joinAt(store: NoteStore, typed: string, code: string): Promise<void> {
  const { ip, port } = splitAddress(typed);
  const address = addressSchema.parse({ ip, port: port ?? "" });
  const result = await joinHost({ store, cryptography, address, code: codeSchema.parse(code) });
  console.log(describeResult(result));
}

async function refuseFolder(path: string): Promise<void> {
  const found = await stat(path).catch(() => null);
  if (found?.isDirectory()) throw new Error(`${path} is a folder. Name a file.`);
}

export async function importFile(store: NoteStore, path: string): Promise<void> {
  await refuseFolder(path);
  const { added, updated, skipped } = await importNotes(store, await fileOnDisk(path));
  console.log(`added ${added}, updated ${updated}, skipped ${skipped}`);
}

export async function exportFile(store: NoteStore, path: string): Promise<void> {
  await refuseFolder(path);
  // A failed export must not cost the backup that it was to replace.
  const partial = `${path}.partial`;
  const file = await open(partial, "w");
  try {
    const { count } = await exportNotes(store, (text) => file.appendFile(text));
    await file.sync();
    await file.close();
    await rename(partial, path);
    console.log(`exported ${count}`);
  } finally {
    await file.close();
    await rm(partial, { force: true });
  }
}

export async function printConflicts(store: NoteStore): Promise<void> {
  const types = await store.read((sql) => selectTypes(sql));
  const notes = await store.read(selectConflicts, await store.read(countConflicts));
  if (notes.length === 0) console.log("No version has lost a conflict here.");
  for (const note of notes) {
    const versions = await store.read(selectEarlierVersions, note.id);
    const lost = versions.filter((version) => version.lostConflict);
    console.log(`Note ${note.id}`);
    console.log(describeVersion(note.deleted ? "Now deleted" : "Now", note, types));
    for (const version of lost) console.log(describeVersion("Lost", version, types));
  }
}
