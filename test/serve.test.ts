import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { serve } from "../bin/serve";

const HASH = "0123456789abcdef0123456789abcdef";
const folder = mkdtempSync(join(tmpdir(), "note-capture-review-"));
let served: Awaited<ReturnType<typeof serve>>;

beforeAll(async () => {
  for (const name of ["index.html", `index-${HASH}.js`, `sqlite.${HASH}.wasm`]) {
    writeFileSync(join(folder, name), name);
  }
  served = await serve(folder, 0);
});

afterAll(() => {
  served.server.close();
  rmSync(folder, { recursive: true });
});

describe("the server", () => {
  test("listens on loopback only", () => {
    expect(served.server.address().address).toBe("127.0.0.1");
  });

  test.each([
    "/",
    "/index.html",
    "/new",
    "/note/42",
    "/share?text=a.b&url=http://localhost/a.html",
  ])("answers %s with the index page, never cached", async (path) => {
    const response = await fetch(served.address + path);
    expect(await response.text()).toBe("index.html");
    expect(response.headers.get("cache-control")).toBe("no-store");
  });

  test("takes a share link that carries the longest note", async () => {
    const text = encodeURIComponent("😀".repeat(20_000));
    expect(await (await fetch(`${served.address}/share?text=${text}`)).text()).toBe("index.html");
  });

  test.each([
    [`index-${HASH}.js`, "text/javascript"],
    [`sqlite.${HASH}.wasm`, "application/wasm"],
  ])("serves %s as %s, cached for good", async (name, type) => {
    const { headers } = await fetch(`${served.address}/${name}`);
    expect(headers.get("content-type")).toBe(type);
    expect(headers.get("cache-control")).toContain("immutable");
  });

  test("does not pass the index page off as a missing script", async () => {
    expect((await fetch(`${served.address}/gone-${HASH}.js`)).status).toBe(404);
  });
});

describe("the command", () => {
  const run = (...args) =>
    spawnSync(process.execPath, [join(__dirname, "../bin/note-capture-review.js"), ...args], {
      encoding: "utf8",
      timeout: 30_000,
    });

  test.each(["0", "65536", "80.5", "abc", ""])("refuses the port %j", (port) => {
    expect(run("--port", port)).toMatchObject({
      status: 1,
      stderr: `--port takes a number from 1 to 65535, not "${port}".\n`,
    });
  });

  test("says so when the port is busy", () => {
    const { port } = new URL(served.address);
    expect(run("--port", port)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Port ${port} is in use`),
    });
  });
});
