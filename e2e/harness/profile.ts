import { type BrowserContext, chromium, type Page } from "@playwright/test";
import type { Guard } from "./guard";

/** A browser profile on disk, whose storage outlives the browser. */
export class Profile {
  private context?: BrowserContext;

  constructor(
    private readonly folder: string,
    private readonly guard: Guard,
  ) {}

  /** Starts the browser, quitting it first if it is running, and opens the app at `path`. */
  async open(path = "/"): Promise<Page> {
    await this.close();
    this.context = await chromium.launchPersistentContext(this.folder);
    await this.guard.watch(this.context);
    const page = await this.context.newPage();
    await page.goto(path);
    return page;
  }

  async close(): Promise<void> {
    await this.context?.close();
    this.context = undefined;
  }
}
