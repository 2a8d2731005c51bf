export type Tally = { passed: number; failed: number };

/** A check that returns nothing counts as one pass, and one that throws as one failure. */
export type Checks = Record<string, () => Tally | Promise<void> | void>;

/** Runs every check whatever the earlier ones did, prints the totals last, and sets the exit code. */
export async function runChecks(checks: Checks): Promise<void> {
  const total: Tally = { passed: 0, failed: 0 };
  const lines: string[] = [];
  for (const [name, check] of Object.entries(checks)) {
    console.log(`\n== ${name}`);
    const { passed, failed } = await tallyOf(check);
    total.passed += passed;
    total.failed += failed;
    lines.push(`${failed > 0 ? "FAIL" : "ok  "} ${name} (${passed}/${passed + failed})`);
  }
  console.log(`\n${lines.join("\n")}\n${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 ? 1 : 0;
}

async function tallyOf(check: Checks[string]): Promise<Tally> {
  try {
    return (await check()) ?? { passed: 1, failed: 0 };
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    return { passed: 0, failed: 1 };
  }
}
