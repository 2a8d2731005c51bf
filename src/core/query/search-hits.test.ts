import { openLibrary } from "../../../test/support/library";
import { watchedDriver } from "../../../test/support/watched-driver";

test.each([
  ["a*b", ["a*b"]],
  ["?", ["a?b"]],
  ["[ab]", ["[ab]"]],
  ["[", ["[ab]"]],
  ["a\0", []],
])("%j has no meaning beyond its characters", async (search, found) => {
  const { add, bodies } = await openLibrary();
  for (const body of ["a*b", "a?b", "[ab]", "axb", "a"]) await add(body);
  expect(await bodies({ search })).toEqual(found);
});

test("a whole note, pasted as one word, finds itself and not its near twin", async () => {
  const { add, bodies } = await openLibrary();
  const body = "茶".repeat(20_000);
  await add(body);
  await add(body.slice(1));
  expect(await bodies({ search: body })).toEqual([body]);
});

test("a word typed letter by letter reads the library once, and again after a write", async () => {
  const driver = watchedDriver();
  const { add, bodies } = await openLibrary({ driver });
  await add("rye");
  await add("rice");
  let scans = 0;
  driver.watcher = (statement) => (scans += Number(statement.includes("INSERT INTO hits ")));

  expect(await bodies({ search: "r" })).toEqual(["rice", "rye"]);
  expect(await bodies({ search: "ry" })).toEqual(["rye"]);
  expect(await bodies({ search: "rye" })).toEqual(["rye"]);
  expect(scans).toBe(1);

  await add("rye loaf");
  expect(await bodies({ search: "rye" })).toEqual(["rye loaf", "rye"]);
  expect(scans).toBe(2);
});

test("a search that fails halfway leaves no hits for the next to reuse", async () => {
  const driver = watchedDriver();
  const { add, bodies } = await openLibrary({ driver });
  await add("rye");
  await add("rice");
  await bodies({ search: "r" });
  driver.watcher = (statement) => {
    if (statement.includes("INSERT INTO hits_key")) throw new Error("out of memory");
  };
  await expect(bodies({ search: "ry" })).rejects.toThrow("out of memory");
  driver.watcher = () => {};
  expect(await bodies({ search: "r" })).toEqual(["rice", "rye"]);
});
