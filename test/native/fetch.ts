// Expo's native `fetch`. It reaches loopback and nothing else.
import { type IncomingMessage, request } from "node:http";
import { Platform } from "react-native";
import { defaultConnection } from "./netinfo";

let isLocalNetworkAllowed = true;

/** iOS fails each request at once while its question is open, and for good after "Don't Allow". */
export function allowLocalNetwork(allowed = true) {
  isLocalNetworkAllowed = allowed;
}

async function readBody(response: IncomingMessage) {
  const chunks = [];
  try {
    for await (const chunk of response) chunks.push(chunk);
  } catch (error) {
    // Android's NativeResponse goes on to "completed" after an error, with what it has.
    if (Platform.OS !== "android") throw error;
  }
  return Uint8Array.from(Buffer.concat(chunks)).buffer;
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
        arrayBuffer: () => readBody(response),
      }),
    );
    signal?.addEventListener("abort", () => sending.destroy(new Error("aborted")));
    sending.on("error", reject).end(Buffer.from(body));
  });
}
