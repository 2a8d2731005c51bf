const OBSTACLES = {
  "note-gone": "The note no longer exists.",
  "type-gone": "The type no longer exists.",
  "name-taken": "Another type has that name.",
} as const;

/** Why a command could not go ahead, when nothing is broken. */
export type Obstacle = keyof typeof OBSTACLES;

export class ObstacleError extends Error {
  constructor(readonly obstacle: Obstacle) {
    super(OBSTACLES[obstacle]);
  }
}

// SQLite, the phones and the browser share no error classes or codes, so the words decide.
const SIGNS = {
  "disk-full":
    /disk is full|ENOSPC|No space left|enough space|out of space|QuotaExceeded|Error code 13\b/i,
  damaged:
    /disk image is malformed|file is not a database|malformed database|JSON cannot hold BLOB|Error code (11|26)\b/i,
  locked: /database (table )?is locked|NoModificationAllowed|Error code [56]\b/i,
  "not-allowed":
    /readonly database|EACCES|EPERM|Permission denied|NotAllowedError|Security(Error|Exception)|t have permission/i,
  "out-of-memory": /out of memory|OutOfMemory|allocation failed|Invalid string length/i,
  "file-missing": /ENOENT|FileNotFound|NotFoundError|No such file|because it doesn’t exist/i,
  storage: /I\/O error|unable to open database|NotReadableError|Error code (10|14)\b/i,
} as const;

export type Cause = Obstacle | keyof typeof SIGNS | "unexpected";

export const CAUSES = [...Object.keys({ ...OBSTACLES, ...SIGNS }), "unexpected"] as Cause[];

/** An error's name and message, and those of the errors that it wraps. */
export function wordsOf(error: unknown): string {
  const { name = "", message = error, cause } = Object(error);
  return `${name}: ${message}${cause ? `\n${wordsOf(cause)}` : ""}`;
}

export function causeOf(error: unknown): Cause {
  if (error instanceof ObstacleError) return error.obstacle;
  const words = wordsOf(error);
  const causes = Object.keys(SIGNS) as (keyof typeof SIGNS)[];
  return causes.find((cause) => SIGNS[cause].test(words)) ?? "unexpected";
}
