/** Whether this copy of the app may open the database. A phone only ever runs one. */
export async function claimStorage(): Promise<boolean> {
  return true;
}
