import { Factory as openApi, type SqliteApi } from "expo-sqlite/web/wa-sqlite/sqlite-api";

export * from "expo-sqlite/web/wa-sqlite/sqlite-api";

/**
 * SQLite's calls in a browser. metro.config.js puts this in place of expo-sqlite's, which gives a
 * blob as a view of memory that the next row overwrites.
 */
export function Factory(module: unknown): SqliteApi {
  const api = openApi(module);
  const viewBlob = api.column_blob;
  api.column_blob = (statement, column) => viewBlob(statement, column).slice();
  return api;
}
