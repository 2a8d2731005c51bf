import { z } from "zod";
import { type FileProblem, InvalidExportError } from "@/core/backup/export-file";
import type { Note, NoteType } from "@/core/library/records";
import { type Cause, causeOf } from "@/core/problems/cause";
import type { HostResult, HostState } from "@/core/sync/host";
import { SyncError } from "@/core/sync/sync-error";

const STOPS = {
  asked: "Stopped",
  idle: "Stopped after 10 minutes without a sync",
  "wrong-codes": "Stopped after 3 wrong codes",
  network: "Stopped because the network failed",
};

const INPUT_PROBLEMS: Record<string, string> = {
  "not an address": "Give an IP address such as 192.168.1.23.",
  "not private": "Only an address on the local network or this computer will do.",
  "not a port": "A port is a number from 1 to 65535.",
  "not a code": "The pairing code has 6 digits.",
};

const CAUSES: Partial<Record<Cause, string>> = {
  "disk-full": "The disk is full. Free some space, then try again.",
  damaged: "The file that holds the library is damaged.",
  locked: "Another program is using the library. Try again in a moment.",
  "not-allowed": "The system did not allow the library to be written.",
  "out-of-memory": "The memory ran out.",
  storage: "The library's file could not be opened or read.",
};

export function describeResult(result: HostResult & { sent?: number }): string {
  const { received, sent, conflicts, lostHere } = result;
  return [
    `Received ${received}`,
    sent === undefined ? "" : `, sent ${sent}`,
    conflicts > 0 ? `, conflicts resolved ${conflicts}` : "",
    lostHere.length > 0 ? "\nTo read what lost here, run: pnpm peer conflicts --data DIR" : "",
  ].join("");
}

/** Empty for a failure, which is printed from its error. */
export function describeHost({ status, stopped, result }: HostState): string {
  if (stopped) return STOPS[stopped];
  if (result) return `Done. ${describeResult(result)}`;
  return status === "connected" ? "Connected" : "";
}

export function describeVersion(
  heading: string,
  { body, typeId, source }: Pick<Note, "body" | "typeId" | "source">,
  types: readonly NoteType[],
): string {
  const labels = [types.find((type) => type.id === typeId)?.name, source].filter(Boolean);
  const text = `  ${[heading, ...labels].join(" · ")}\n${body.replace(/^/gm, "    ")}\n`;
  // A terminal would act on control characters in a note.
  return text.replace(/[^\P{Cc}\n\t]/gu, "\ufffd");
}

function describeFileProblem(problem: FileProblem): string {
  switch (problem.kind) {
    case "newer-version":
      return `It has a newer version (${problem.version}). Update this program to import it.`;
    case "bad-field":
      return `Its "${problem.field}" is missing or not valid.`;
    case "bad-record":
      return problem.field === null
        ? `Its ${problem.record} ${problem.position} is not a record.`
        : `In ${problem.record} ${problem.position}, "${problem.field}" is missing or not valid.`;
    default:
      return {
        "not-utf8": "It is not UTF-8 text.",
        "not-json": "It is not JSON.",
        "cut-short": "It was cut short.",
        oversized: "Part of it is far larger than a note can be.",
        "not-an-export": "It is another kind of file. Choose an .echonotes file that Export made.",
      }[problem.kind];
  }
}

type SystemError = NodeJS.ErrnoException & { address?: string };

function describeSystemError({ code, path = "", address }: SystemError): string | undefined {
  const named = path.replace(/\.partial$/, "");
  const notAllowed = `The system did not allow the use of ${address ?? named}.`;
  const notAFolder = `A file is in the way of the folder in ${named}.`;
  const sentences: Record<string, string> = {
    ENOENT: `${named} was not found, or its folder does not exist.`,
    EACCES: notAllowed,
    EPERM: notAllowed,
    EROFS: notAllowed,
    EEXIST: notAFolder,
    ENOTDIR: notAFolder,
    EADDRNOTAVAIL: `${address} is not an address of this computer.`,
    ERR_PARSE_ARGS_UNKNOWN_OPTION: "There is no such option. See pnpm peer --help.",
    ERR_PARSE_ARGS_INVALID_OPTION_VALUE: "An option lacks its value. See pnpm peer --help.",
  };
  return sentences[code ?? ""];
}

export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof InvalidExportError) {
    return `This file is not a valid notes export. ${describeFileProblem(error.problem)}`;
  }
  if (error instanceof SyncError) {
    return [error.message, error.hostCause && CAUSES[error.hostCause]].filter(Boolean).join(" ");
  }
  const input = error instanceof z.ZodError && INPUT_PROBLEMS[error.issues[0]?.message ?? ""];
  // An error with no code is one of our own, which is a sentence already.
  const cause = "code" in error && CAUSES[causeOf(error)];
  return input || describeSystemError(error) || cause || error.message;
}
