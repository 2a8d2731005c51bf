import { z } from "zod";

export const DEFAULT_PORT = 8765;

export interface Address {
  ip: string;
  port: number;
}

/** The message of each rule below. Screens translate them. */
export type AddressProblem = "not an address" | "not private" | "not a port";

function isLocal(ip: string): boolean {
  const [first, second = 0] = ip.split(".").map(Number);
  return (
    first === 10 ||
    first === 127 ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168)
  );
}

/** Undoes what keyboards do to digits and dots: full width, a decimal comma, stray spaces. */
export function plainDigits(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[,。]/g, ".")
    .replace(/[\s\p{Cf}]/gu, "");
}

const ipSchema = z
  .string()
  .overwrite((typed) =>
    plainDigits(typed)
      .replace(/^localhost$/i, "127.0.0.1")
      // A URL would read a leading zero as octal, and reach another machine than the one checked.
      .replace(/\b0+(?=\d)/g, ""),
  )
  .pipe(z.ipv4("not an address"))
  .refine(isLocal, "not private");

const portSchema = z
  .string()
  .overwrite(plainDigits)
  .regex(/^\d*$/, "not a port")
  .transform((digits) => (digits === "" ? DEFAULT_PORT : Number(digits)))
  .refine((port) => port >= 1 && port <= 65_535, "not a port");

/** An address as typed, which is valid only on the local network or this device. */
export const addressSchema = z.object({ ip: ipSchema, port: portSchema });

/** Takes apart `192.168.1.23:8765`, also as a link. The port is null when none was given. */
export function splitAddress(typed: string): { ip: string; port: string | null } {
  const [ip = "", ...port] = plainDigits(typed)
    .replace(/^http:\/\/|\/$/gi, "")
    .split(":");
  return { ip, port: port.length === 0 ? null : port.join(":") };
}

export function formatAddress({ ip, port }: Address): string {
  return `${ip}:${port}`;
}
