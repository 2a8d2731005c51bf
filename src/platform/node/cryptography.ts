import { webcrypto } from "node:crypto";
import type { Bytes, Cryptography } from "@/core/sync/cryptography";

const NONCE_BYTES = 12;
const { subtle } = webcrypto;

function randomBytes(count: number): Bytes {
  return webcrypto.getRandomValues(new Uint8Array(count));
}

function importKey(key: Bytes): Promise<webcrypto.CryptoKey> {
  return subtle.importKey("raw", key, "AES-GCM", false, ["encrypt", "decrypt"]);
}

export const nodeCryptography: Cryptography = {
  randomBytes,
  async encrypt(key, plain, additionalData) {
    const iv = randomBytes(NONCE_BYTES);
    const cipher = { name: "AES-GCM", iv, additionalData };
    const encrypted = await subtle.encrypt(cipher, await importKey(key), plain);
    return Buffer.concat([iv, new Uint8Array(encrypted)]);
  },
  async decrypt(key, sealed, additionalData) {
    const cipher = { name: "AES-GCM", iv: sealed.subarray(0, NONCE_BYTES), additionalData };
    const encrypted = sealed.subarray(NONCE_BYTES);
    return new Uint8Array(await subtle.decrypt(cipher, await importKey(key), encrypted));
  },
};
