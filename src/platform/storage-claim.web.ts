/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let claim: Promise<boolean> | undefined;

/** Only one tab can hold the database's files, so each tab asks for a lock and keeps it for life. */
export function claimStorage(): Promise<boolean> {
  // Otherwise a browser that runs short of space may evict the notes.
  void navigator.storage.persist();
  claim ??= new Promise((resolve) => {
    navigator.locks
      .request("notes.db", { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
  return claim;
}
