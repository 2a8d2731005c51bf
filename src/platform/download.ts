/** Long enough for a browser that first asks where to save. */
const DOWNLOAD_LIFETIME = 10 * 60_000;

/** Has the browser save `content` as a file. */
export function download(content: Blob, name: string): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME);
}
