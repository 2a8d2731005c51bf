import { z } from "zod";
import { CAUSES, type Cause, causeOf, wordsOf } from "./cause";

export const PROBLEMS_KEPT = 50;
const FRAMES_KEPT = 6;

const problemSchema = z.object({
  time: z.string(),
  /** What the app was doing, as the code names it. */
  place: z.string(),
  /** The cause, and then what the error says about the code, with commas between. */
  kind: z.string(),
  version: z.string(),
  /** Where in the code it was thrown, the innermost call first. */
  frames: z.array(z.string()),
});

export type Problem = z.output<typeof problemSchema>;

/**
 * A message can quote a note, a label or a file, so it is never kept. These parts of one come from
 * an engine or a library, and name only code.
 */
const PARTS_THAT_NAME_CODE = [
  /Error code \d+/,
  /Call to function '\w+\.\w+'|Calling the '\w+' function/,
  /Cannot find native module '\w+'|TurboModuleRegistry\.getEnforcing\(\.\.\.\): '\w+'/,
  /\b(java|android|kotlin|expo)(\.\w+)+(Exception|Error)\b/,
  /no such (table|column|index|function): [\w.]+|[A-Z ]+ constraint failed: [\w.]+/,
  /cannot (start|commit|rollback)|SQL statements in progress|syntax error/,
  /(?<=^ReferenceError: )(Property '\w+' doesn't exist|\w+ is not defined)/,
  /is not (a function|a constructor|iterable)|Cannot (read|set) propert(y|ies)/,
  /Maximum (call stack size|update depth) exceeded|Minified React error #\d+/,
];

/** A call's name, and its file, line and column without the folders. */
const FRAME = /^\s*(?:at )?(?:([\w$.<> ]+?) ?[(@])?.*?([\w.-]+:\d+:\d+)\)?$/;

function framesOf({ stack, message }: Partial<Error>): string[] {
  return String(stack)
    .replace(String(message), "")
    .split("\n")
    .flatMap((line) => FRAME.exec(line)?.slice(1).filter(Boolean).join(" ") ?? [])
    .slice(0, FRAMES_KEPT);
}

function kindOf(error: unknown, cause: string): string {
  const { name = typeof error, code } = Object(error);
  const words = wordsOf(error);
  const parts = PARTS_THAT_NAME_CODE.map((part) => part.exec(words)?.[0]);
  return [cause, name, /^[A-Z_\d]+$/.exec(code)?.[0], ...parts].filter(Boolean).join(", ");
}

/** What is kept of an error: enough to find it in the code, and none of a person's words. */
export function toProblem(
  error: unknown,
  facts: Omit<Problem, "kind" | "frames">,
  cause: string = causeOf(error),
): Problem {
  return { ...facts, kind: kindOf(error, cause), frames: framesOf(Object(error)) };
}

export function causeIn({ kind }: Problem): Cause {
  return CAUSES.find((cause) => kind.split(",")[0] === cause) ?? "unexpected";
}

export function parseProblems(stored: string | null): Problem[] {
  try {
    return z.array(problemSchema).parse(JSON.parse(stored ?? "[]"));
  } catch {
    return [];
  }
}

export function formatProblems(problems: readonly Problem[]): string {
  return problems
    .map(({ time, place, kind, version, frames }) =>
      [`${time} ${version}`, `${place}: ${kind}`, ...frames.map((at) => `  at ${at}`)].join("\n"),
    )
    .join("\n\n");
}
