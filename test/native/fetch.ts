// Expo's native `fetch`. It reaches loopback and nothing else.
import { type IncomingMessage, request } from "node:http";
import { Platform } from "react-native";
import { throughHeap } from "./files";
import { defaultConnection } from "./netinfo";

let isLocalNetworkAllowed = true;

/** iOS fails each request at once while its question is open, and for good after "Don't Allow". */
export function allowLocalNetwork(allowed = true) {
  isLocalNetworkAllowed = allowed;
}

async function* chunksOf(response: IncomingMessage) {
  try {
    yield* response;
  } catch (error) {
    // Android's NativeResponse goes on to "completed" after an error, with what it has.
    if (Platform.OS !== "android") throw error;
  }
}

async function readWhole(response: IncomingMessage) {
  const chunks = [];
  for await (const chunk of chunksOf(response)) chunks.push(chunk);
  // Android holds both the chunks and the whole on its Java heap.
  throughHeap(Buffer.concat([...chunks, ...chunks]));
  return Uint8Array.from(Buffer.concat(chunks)).buffer;
}

function readerOf(response: IncomingMessage) {
  const chunks = chunksOf(response);
  return { read: () => chunks.next() };
}

export function loopbackFetch(url: string, { method, headers, body, signal }) {
  return new Promise((resolve, reject) => {
    if (!url.startsWith("http://127.0.0.1:")) throw new Error(`${url} is not on loopback.`);
    if (signal?.aborted) throw new Error("fetch failed: The operation was aborted.");
    const hasRoute = Platform.OS === "ios" ? isLocalNetworkAllowed : defaultConnection() === "wifi";
    if (!hasRoute) throw new Error("fetch failed: Could not connect to the server.");
    const sending = request(url, { method, headers, agent: false }, (response) =>
      resolve({
        status: response.statusCode,
        ok: response.statusCode === 200,
        headers: { get: (name: string) => response.headers[name.toLowerCase()] ?? null },
        arrayBuffer: () => readWhole(response),
        body: { getReader: () => readerOf(response) },
      }),
    );
    signal?.addEventListener("abort", () => sending.destroy(new Error("aborted")));
    sending.on("error", reject).end(Buffer.from(body));
  });
}
