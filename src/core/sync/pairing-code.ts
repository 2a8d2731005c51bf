import { z } from "zod";
import { plainDigits } from "./address";
import type { Cryptography } from "./cryptography";

export const CODE_LENGTH = 6;

const CODES = 10 ** CODE_LENGTH;
/** Draws from here up would make the low codes likelier. */
const FAIR_LIMIT = 2 ** 32 - (2 ** 32 % CODES);

export const codeSchema = z
  .string()
  .overwrite(plainDigits)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), "not a code");

export function newPairingCode({ randomBytes }: Pick<Cryptography, "randomBytes">): string {
  for (;;) {
    const draw = randomBytes(4).reduce((number, byte) => number * 256 + byte, 0);
    if (draw < FAIR_LIMIT) return String(draw % CODES).padStart(CODE_LENGTH, "0");
  }
}
