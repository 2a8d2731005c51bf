import { z } from "zod";
import { causeOf, ObstacleError } from "./cause";
import { formatProblems, toProblem } from "./problem";

const facts = {
  time: "2026-01-01T00:00:00.000Z",
  place: "save a note",
  version: "0.2.0 android 36",
};
const thrownBy = (act) => {
  try {
    act();
  } catch (error) {
    return error;
  }
};

test.each([
  ["Error code 13: database or disk is full", "disk-full"],
  ["java.io.IOException: write failed: ENOSPC (No space left on device)", "disk-full"],
  ["Error code 11: database disk image is malformed", "damaged"],
  ["file is not a database", "damaged"],
  ["Error code 5: database is locked", "locked"],
  ["Error code 14: unable to open database file", "storage"],
  ["Error code 10: disk I/O error", "storage"],
  ["open failed: EACCES (Permission denied)", "not-allowed"],
  ["Error code 1: no such table: notes", "unexpected"],
  ["undefined is not a function", "unexpected"],
])("%j is %s, also when wrapped", (message, cause) => {
  expect(causeOf(new Error(message))).toBe(cause);
  expect(causeOf(new Error("The call failed.", { cause: new Error(message) }))).toBe(cause);
});

test("an obstacle is its own cause, and anything can be thrown", () => {
  expect(causeOf(new ObstacleError("name-taken"))).toBe("name-taken");
  expect([null, undefined, 7, {}].map(causeOf)).toEqual(Array(4).fill("unexpected"));
});

test.each([
  thrownBy(() => JSON.parse("secret recipe")),
  thrownBy(() => z.object({}).strict().parse({ secret: 1 })),
  thrownBy(() => undefined["sec".concat("ret")]),
  new Error("first line\n    at secret (secret.txt:12:30)"),
  new Error("ENOENT: no such file, open 'secret.echonotes'"),
  "secret",
  { message: "secret", code: "secret" },
])("a problem holds nothing that its error quotes (%#)", (error) => {
  expect(formatProblems([toProblem(error, facts)])).not.toMatch(/secret/i);
});

test("a problem from a phone names the native call, the kind and the place in the bundle", () => {
  const message =
    "Call to function 'NativeStatement.runAsync' has been rejected.\n→ Caused by: Error code 1: no such table: tally";
  const error = Object.assign(new Error(message), {
    code: "ERR_INTERNAL_SQLITE_ERROR",
    stack: `Error: ${message}\n    at storeTally (address at index.android.bundle:1:48211)\n    at apply (native)\n    at anonymous (/data/app/main.jsbundle:1:90)`,
  });
  expect(formatProblems([toProblem(error, facts)]).split("\n")).toEqual([
    "2026-01-01T00:00:00.000Z 0.2.0 android 36",
    "save a note: unexpected, Error, ERR_INTERNAL_SQLITE_ERROR, Error code 1, Call to function 'NativeStatement.runAsync', no such table: tally",
    "  at storeTally index.android.bundle:1:48211",
    "  at anonymous main.jsbundle:1:90",
  ]);
});
