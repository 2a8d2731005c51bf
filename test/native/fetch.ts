import { request } from "node:http";

/** Stands in for Expo's native `fetch`. It reaches loopback and nothing else. */
export function loopbackFetch(url: string, { method, headers, body, signal }) {
  return new Promise((resolve, reject) => {
    if (!url.startsWith("http://127.0.0.1:")) throw new Error(`${url} is not on loopback.`);
    const sending = request(url, { method, headers, agent: false }, (response) => {
      const status = response.statusCode;
      const arrayBuffer = async () =>
        Uint8Array.from(Buffer.concat(await response.toArray())).buffer;
      resolve({ status, ok: status === 200, arrayBuffer });
    });
    signal?.addEventListener("abort", () => sending.destroy(new Error("aborted")));
    sending.on("error", reject).end(Buffer.from(body));
  });
}
