import { randomFillSync } from "node:crypto";

export { randomUUID } from "node:crypto";
export * from "./expo-crypto-aes";

export const getRandomValues = (array) => randomFillSync(array);

export const getRandomBytes = (count: number) => randomFillSync(new Uint8Array(count));
