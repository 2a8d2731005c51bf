import fc from "fast-check";
import { MAX_HEADER_BYTES, Refusal, RequestParser } from "./http-parser";

const LIMIT = 1000;

function cutAt(bytes: Uint8Array, cuts: number[]) {
  const edges = [0, ...cuts.map((cut) => cut % (bytes.length + 1)), bytes.length];
  edges.sort((a, b) => a - b);
  return edges.slice(1).map((end, index) => bytes.subarray(edges[index], end));
}

/** The request, the status of a refusal, or null while more is awaited. */
function parse(...packets) {
  const parser = new RequestParser(() => LIMIT);
  try {
    for (const packet of packets) {
      const request = parser.push(Buffer.from(packet));
      if (request) return { ...request, body: Buffer.from(request.body) };
    }
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.status;
    throw error;
  }
}

const cuts = fc.array(fc.nat(), { maxLength: 30 });
const requests = fc
  .record({
    body: fc.uint8Array({ maxLength: LIMIT, size: "max" }),
    note: fc.stringMatching(/^[!-~]{0,20}$/),
    chunkCuts: fc.option(cuts),
  })
  .map(({ body, note, chunkCuts }) => {
    const framing = chunkCuts
      ? [
          "Transfer-Encoding: Chunked\r\n\r\n",
          ...cutAt(body, chunkCuts)
            .filter((chunk) => chunk.length > 0)
            .flatMap((chunk) => [`${chunk.length.toString(16)};x=y\r\n`, chunk, "\r\n"]),
          "0\r\nTrailer: 1\r\n\r\n",
        ]
      : [`content-LENGTH:${body.length}\r\n\r\n`, body];
    const parts = [`POST /sync HTTP/1.1\r\nX-Note:  ${note} \r\n`, ...framing];
    return { body, note, bytes: Buffer.concat(parts.map((part) => Buffer.from(part))) };
  });

test("a request reads the same wherever its packets are cut", () => {
  fc.assert(
    fc.property(requests, cuts, ({ body, note, bytes }, at) => {
      const request = parse(...cutAt(bytes, at));
      expect(request).toMatchObject({ method: "POST", target: "/sync", body: Buffer.from(body) });
      expect(request.headers.get("x-note")).toBe(note);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a request that lacks its end is never taken for whole", () => {
  fc.assert(
    fc.property(requests, fc.nat(), ({ bytes }, end) => {
      expect(parse(bytes.subarray(0, end % bytes.length))).toBeNull();
    }),
    { seed: 2, numRuns: 200 },
  );
});

test("damaged bytes never crash the parser, and the outcome does not depend on the cuts", () => {
  const damage = fc.array(fc.tuple(fc.nat(120), fc.nat(255)), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(requests, damage, cuts, ({ bytes }, changes, at) => {
      const damaged = Buffer.from(bytes);
      for (const [index, byte] of changes) damaged[index % damaged.length] = byte;
      expect(parse(...cutAt(damaged, at))).toEqual(parse(damaged));
    }),
    { seed: 3, numRuns: 500 },
  );
});

test.each([
  ["a length over the limit, before any of the body", "Content-Length: 1001\r\n\r\n", 413],
  ["a chunk over the limit", "Transfer-Encoding: chunked\r\n\r\n3e9\r\n", 413],
  ["headers over 16 KB, before they end", `X: ${"x".repeat(MAX_HEADER_BYTES)}`, 413],
  ["a negative length", "Content-Length: -1\r\n\r\n", 400],
  ["two lengths", "Content-Length: 1\r\nContent-Length: 2\r\n\r\n", 400],
  ["a length and chunks", "Content-Length: 1\r\nTransfer-Encoding: chunked\r\n\r\n", 400],
  ["a chunk longer than it said", "Transfer-Encoding: chunked\r\n\r\n1\r\nab\r\n", 400],
  ["a header with no colon", "Nonsense\r\n", 400],
])("refuses %s", (_, rest, status) => {
  expect(parse(`POST /sync HTTP/1.1\r\n${rest}`)).toBe(status);
});
