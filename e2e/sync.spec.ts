import type { Page } from "@playwright/test";
import { newPeer } from "../test/support/peer";
import { axeFaults } from "./axe";
import { exportOf, noteSaying, typeNamed } from "./export-files";
import { test as base, expect } from "./fixtures";
import { answer, button, cards, field, load } from "./steps";

const [ideaOfA, ideaOfB] = [typeNamed("Idea"), typeNamed("Idea")];
const x = noteSaying("Note X", { typeId: ideaOfA.id });
const y = noteSaying("Note Y");
const z = noteSaying("Note Z", { typeId: ideaOfB.id });

/** Device A is `pnpm peer host` with X and Y. Device B is the browser, with Z. */
const test = base.extend({
  a: async ({ guard, page }, use) => {
    const peer = newPeer();
    await peer.import(exportOf([x, y], [ideaOfA]));
    const { address, code } = await peer.host();
    guard.allow(`http://${address}`);
    await load(page, [z], [ideaOfB]);
    const bodies = async () => (await peer.export()).notes.map((note) => note.body).sort();
    await use({ import: peer.import, bodies, address, code });
    await peer.remove();
  },
});

async function join(page: Page, { address, code }) {
  await page.goto("/sync");
  await field(page, "IP address").fill(address);
  await field(page, "Pairing code").pressSequentially(code);
  await button(page, "Sync").click();
}

async function expectCards(page: Page, bodies: string[]) {
  await page.goto("/");
  await expect(cards(page)).toHaveCount(bodies.length);
  for (const hasText of bodies) await expect(cards(page).filter({ hasText })).toBeVisible();
}

const outcome = (page: Page) => page.getByRole("status").filter({ hasText: "Received" });

test("check 7: the browser joins the Node host, sealed", async ({ page, a }) => {
  const requests = [];
  page.on("request", (request) => request.method() === "POST" && requests.push(request));
  await join(page, a);
  await expect(outcome(page)).toHaveText("Received 2, sent 1");
  expect(await axeFaults(page)).toEqual([]);

  const paths = requests.map((request) => new URL(request.url()).pathname);
  expect(paths).toEqual(["/pair", "/hello", "/sync", "/hello"]);
  const sent = Buffer.concat(requests.map((request) => request.postDataBuffer()));
  expect([sent.includes(`"${a.code}"`), sent.includes("Note Z")]).toEqual([false, false]);

  expect(await a.bodies()).toEqual(["Note X", "Note Y", "Note Z"]);
  await expectCards(page, ["Note X", "Note Y", "Note Z"]);
});

test("check 8: the later edit wins, the deletion spreads, and the other text is kept", async ({
  page,
  a,
}) => {
  await join(page, a);
  await expect(outcome(page)).toHaveText("Received 2, sent 1");
  await page.goto(`/note/${x.id}`);
  await button(page, "Edit").click();
  await field(page, "Note").fill("X from B");
  await button(page, "Save").click();
  await expect(button(page, "Edit")).toBeVisible();
  await page.goto(`/note/${y.id}`);
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(button(page, "Undo")).toBeVisible();
  const updatedAt = new Date().toISOString();
  await a.import(exportOf([{ ...x, body: "X from A", updatedAt }]));

  await join(page, a);
  await expect(outcome(page)).toHaveText("Received 1, sent 1, conflicts resolved 1");
  await button(page, "X from A").click();
  await expect(page.getByTestId("earlier-version")).toContainText("X from B");
  expect(await axeFaults(page)).toEqual([]);
  expect(await a.bodies()).toEqual(["Note Z", "X from A"]);
  await expectCards(page, ["Note Z", "X from A"]);
});

test("check 9: a wrong code is named, and neither device changes", async ({ page, a }) => {
  await join(page, { ...a, code: a.code === "000000" ? "000001" : "000000" });
  await expect(page.getByRole("alert")).toHaveText("Pairing code incorrect");
  expect(await a.bodies()).toEqual(["Note X", "Note Y"]);
  await page.keyboard.press("Home");
  await page.keyboard.type("102030");
  await expect(field(page, "Pairing code")).toHaveValue("102030");
  await expectCards(page, ["Note Z"]);
});

test("an address typed with its port is split, and hosting points to the phone", async ({
  page,
}) => {
  await page.goto("/sync");
  await field(page, "IP address").pressSequentially("192.168.1.23:9000");
  await page.keyboard.press("Tab");
  await expect(field(page, "IP address")).toHaveValue("192.168.1.23");
  await expect(field(page, "Port")).toHaveValue("9000");
  await page.getByRole("radio", { name: "Host" }).click();
  await expect(page.getByText("Hosting needs the phone app")).toBeVisible();
});
