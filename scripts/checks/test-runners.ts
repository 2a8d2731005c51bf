import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { JSONReport } from "@playwright/test/reporter";
import { run } from "../run";
import type { Checks, Tally } from "./tally";
import { inTempFolder } from "./temp-folder";

type JestReport = {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
};

/** Counts from a runner's JSON report. A run that fails outside any test still has one failure. */
function tallyReport<Report>(
  runTo: (reportPath: string) => void,
  count: (report: Report) => Tally,
): Tally {
  return inTempFolder((folder) => {
    const path = join(folder, "report.json");
    const read = (): Tally => count(JSON.parse(readFileSync(path, "utf8")));
    try {
      runTo(path);
    } catch (error) {
      console.error(String(error));
      const { passed, failed } = read();
      return { passed, failed: Math.max(failed, 1) };
    }
    return read();
  });
}

function runJest(): Tally {
  return tallyReport<JestReport>(
    // Drawing screens makes much short-lived garbage, which a larger nursery collects less often.
    (path) =>
      run("jest", ["--json", "--outputFile", path], {
        env: { NODE_OPTIONS: "--max-semi-space-size=64" },
      }),
    (report) => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );
}

export function runPlaywright(files: string[] = [], env: Record<string, string> = {}): Tally {
  return tallyReport<JSONReport>(
    (path) =>
      run("playwright", ["test", "--reporter=list,json", ...files], {
        env: { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: path },
      }),
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
  );
}

export const testSuites: Checks = { Jest: runJest, Playwright: runPlaywright };
