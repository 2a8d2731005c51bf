// Uses a release bundle as a person would: `tsx test/bundle/run.ts PLATFORM BUNDLE`.
import { equal } from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Script } from "node:vm";
import Database from "better-sqlite3";
import { launch } from "./launch";
import { eventually, screenOf } from "./screen";

const [platform, filename] = process.argv.slice(2);
const IOS_SHARE_LINK = "notecapture://dataUrl=notecaptureShareKey?nonce=1#text";

function fail(error) {
  console.error(error);
  process.exit(1);
}

const phone = {
  platform,
  bundle: new Script(readFileSync(filename, "utf8"), { filename }),
  folder: mkdtempSync(join(tmpdir(), "note-capture-review-bundle-")),
  settings: new Map(),
  sharedText: null,
  timesMovedBack: 0,
  logError: (message) => fail(new Error(message)),
};
process.on("exit", () => rmSync(phone.folder, { recursive: true, force: true }));

let app = null;
let screen = null;

/** Ends the app's process, if there is one, with no chance to tidy up, and starts a new one. */
function start(link) {
  app?.end();
  app = launch(phone, link);
  screen = screenOf(app);
}

async function capture(text, type) {
  await screen.tap("New note");
  await screen.type("Note", text);
  await screen.tap(type);
  await screen.tap("Save");
}

const STEPS = {
  async start() {
    start();
    await screen.reads("No notes yet. Tap + or share text from any app.");
  },
  async capture() {
    await capture("Crème brûlée", /^Idea/);
    await capture("明天买绿茶", /^Quote/);
    await capture("Spaced repetition works", /^Idea/);
    await screen.showsCards("Spaced repetition works", "明天买绿茶", "Crème brûlée");
  },
  async "filter and sort"() {
    await screen.tap(/^Idea/);
    await screen.showsCards("Spaced repetition works", "Crème brûlée");
    await screen.showsText("note-count", "2 notes");
    await screen.tap("Newest first");
    await screen.showsCards("Crème brûlée", "Spaced repetition works");
    await screen.tap(/^All\W*3/);
  },
  async search() {
    await screen.tap("Search");
    await screen.type("Search notes", "creme");
    await screen.showsText("match", "Crème");
    await screen.type("Search notes", "绿茶");
    await screen.showsCards("明天买绿茶");
  },
  async "a share that starts the app"() {
    phone.sharedText = "low tide";
    start(platform === "ios" ? IOS_SHARE_LINK : null);
    equal(await screen.valueOf("Note"), "low tide");
    await screen.tap("Save");
    await screen.showsCards("Crème brûlée", "明天买绿茶", "Spaced repetition works", "low tide");
  },
  async "a share into the running app"() {
    phone.sharedText = "high water";
    if (platform === "ios") app.emit("url", { url: IOS_SHARE_LINK });
    else app.modules.AndroidCapture.emit("onForeground");
    equal(await screen.valueOf("Note"), "high water");
    await screen.tap("Save");
    await screen.showsText("note-count", "5 notes");
    await eventually(() => equal(phone.timesMovedBack, platform === "ios" ? 0 : 2));
  },
  async "a link that starts the app"() {
    app.end();
    const library = new Database(join(phone.folder, "notes.db"));
    const id = library.prepare("SELECT id FROM notes ORDER BY created_at").pluck().get();
    library.close();
    start(`notecapture://note/${id}`);
    await screen.showsText("note-body", "Crème brûlée");
  },
};

async function run() {
  for (const [name, step] of Object.entries(STEPS)) {
    await step();
    console.log(`ok ${platform}: ${name}`);
  }
  app.end();
}

run().catch(fail);
