import { addressSchema, splitAddress } from "./address";
import { newPairingCode } from "./pairing-code";

function read(typed: string) {
  const { ip, port } = splitAddress(typed);
  const parsed = addressSchema.safeParse({ ip, port: port ?? "" });
  return parsed.success ? `${parsed.data.ip} ${parsed.data.port}` : parsed.error.issues[0].message;
}

test.each([
  ["192.168.1.23:8765", "192.168.1.23 8765"],
  [" http://192.168.1.23:9000/\n", "192.168.1.23 9000"],
  ["１９２。１６８。１。２３：９０", "192.168.1.23 90"],
  ["192,168,0,100", "192.168.0.100 8765"],
  ["010.000.0.08", "10.0.0.8 8765"],
  ["172.16.0.1", "172.16.0.1 8765"],
  ["172.31.255.255", "172.31.255.255 8765"],
  ["localhost:1", "127.0.0.1 1"],
  ["172.15.255.255", "not private"],
  ["172.32.0.1", "not private"],
  ["192.169.1.1", "not private"],
  ["169.254.1.1", "not private"],
  ["0.0.0.0", "not private"],
  ["", "not an address"],
  ["10.1", "not an address"],
  ["10.0.0.256", "not an address"],
  ["10.0.0.1.example.org", "not an address"],
  ["10.0.0.1@example.org", "not an address"],
  ["10.0.0.1:0", "not a port"],
  ["10.0.0.1:65536", "not a port"],
  ["10.0.0.1:80@example.org", "not a port"],
])("%j reads as %s", (typed, expected) => {
  expect(read(typed)).toBe(expected);
});

test.each([
  ["keeps its leading zeros", [42], "000042"],
  ["takes the last fair draw", [4_293_999_999], "999999"],
  ["draws again rather than favour low codes", [4_294_000_000, 2 ** 32 - 1, 7_123_456], "123456"],
])("the pairing code %s", (_, draws, code) => {
  const randomBytes = () => Buffer.from(draws.shift().toString(16).padStart(8, "0"), "hex");
  expect(newPairingCode({ randomBytes })).toBe(code);
});
