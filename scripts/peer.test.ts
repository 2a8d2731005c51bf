import { readFileSync, writeFileSync } from "node:fs";
import { openLibrary } from "../test/support/library";
import { newPeer } from "../test/support/peer";
import { exportText, post } from "../test/support/sync";

const [a, b] = [newPeer(), newPeer()];
afterAll(() => Promise.all([a.remove(), b.remove()]));

async function fileWith(...bodies: string[]) {
  const library = await openLibrary();
  for (const body of bodies) await library.add(body);
  return exportText(library);
}

test("two peers sync from the command line", async () => {
  expect((await a.import(await fileWith("X", "Y"))).output).toBe("added 2, updated 0, skipped 0");
  await b.import(await fileWith("Z"));
  const host = await a.host();
  expect(host.address).toMatch(/^127\.0\.0\.1:\d+$/);
  expect(await b.run("join", host.address, host.code)).toEqual({
    status: 0,
    output: "Received 2, sent 1",
  });
  expect(await host.stop()).toContain("Done. Received 1");
  expect((await b.export()).notes.map((note) => note.body).sort()).toEqual(["X", "Y", "Z"]);
});

test("a host prints each sync's own counts, and what lost there can be read", async () => {
  const [x] = (await b.export()).notes;
  const editedTo = (body, later) => ({
    ...x,
    body,
    updatedAt: new Date(Date.now() + later).toISOString(),
  });
  const host = await a.host();
  const [ip, port] = host.address.split(":");
  for (const [deviceId, notes] of [
    ["laptop", [{ ...editedTo("blue door", 0), deviceId: "laptop" }]],
    ["tablet", [{ ...editedTo("green door", 1000), deviceId: "tablet" }]],
    ["tablet", []],
  ]) {
    const request = { code: host.code, deviceId, since: null, types: [], notes };
    await post({ address: { ip, port } }, "/sync", request);
  }
  expect(await host.stop()).toMatch(/Received 1, conflicts resolved 1\n.*conflicts.*Received 0\n/s);
  expect((await a.run("conflicts")).output).toMatch(/Now\s+green door\s+Lost\s+blue door/);
});

test("an export from a folder with no library is refused, and the backup stays", async () => {
  const mistyped = newPeer();
  writeFileSync(mistyped.file, "a good backup");
  expect(await mistyped.run("export", mistyped.file)).toEqual({
    status: 1,
    output: expect.stringMatching(/^There is no library in /),
  });
  expect(readFileSync(mistyped.file, "utf8")).toBe("a good backup");
  await mistyped.remove();
});

test.each([
  [["join", "127.0.0.1:99999", "123456"], "A port is a number"],
  [["join"], "Usage: pnpm peer"],
  [["import", "no-such.echonotes"], "no-such.echonotes was not found"],
  [["import", "package.json"], "not a valid notes export. It is another kind of file."],
])("%j fails and says why", async (args, message) => {
  expect(await b.run(...args)).toEqual({ status: 1, output: expect.stringContaining(message) });
});
