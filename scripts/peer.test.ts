import { openLibrary } from "../test/support/library";
import { newPeer } from "../test/support/peer";
import { exportText } from "../test/support/sync";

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

test.each([
  [["join", "127.0.0.1:99999", "123456"], "A port is a number"],
  [["join"], "Usage: pnpm peer"],
])("%j fails and says why", async (args, message) => {
  expect(await b.run(...args)).toEqual({ status: 1, output: expect.stringContaining(message) });
});
