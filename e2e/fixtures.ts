import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { Guard } from "./harness/guard";
import { Profile } from "./harness/profile";

export { expect };

/** Playwright's `test`, which also fails on an uncaught error or a request that leaves the app. */
export const test = base.extend<{ guard: Guard; profile: Profile }>({
  guard: async ({ baseURL }, use) => {
    const guard = new Guard();
    guard.allow(String(baseURL));
    await use(guard);
    expect(guard.problems, "uncaught errors and requests that left the app").toEqual([]);
  },

  context: async ({ context, guard }, use) => {
    await guard.watch(context);
    await use(context);
  },

  profile: async ({ guard }, use) => {
    const folder = await mkdtemp(join(tmpdir(), "note-capture-review-profile-"));
    const profile = new Profile(folder, guard);
    await use(profile);
    await profile.close();
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  },
});
