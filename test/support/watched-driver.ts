import { openNodeSqlite } from "@/platform/node/sqlite";

/** A real driver that shows each statement to `watcher` first, which may throw in its place. */
export function watchedDriver(path = ":memory:") {
  const real = openNodeSqlite(path);
  const watch =
    (method) =>
    async (statement, params = []) => {
      driver.watcher(statement, params);
      return real[method](statement, params);
    };
  const driver = {
    real,
    watcher: (_statement, _params) => {},
    exec: watch("exec"),
    run: watch("run"),
    all: watch("all"),
    close: real.close,
  };
  return driver;
}
