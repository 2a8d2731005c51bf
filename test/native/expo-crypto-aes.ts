import { Platform } from "react-native";
import { nodeCryptography } from "@/platform/node/cryptography";

export const AESEncryptionKey = { import: async (bytes) => ({ bytes }) };

export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => bytes }) };

export async function aesEncryptAsync(plain, key, { additionalData }) {
  return AESSealedData.fromCombined(
    await nodeCryptography.encrypt(key.bytes, plain, additionalData),
  );
}

export async function aesDecryptAsync(sealed, key, { additionalData }) {
  const plain = await nodeCryptography.decrypt(key.bytes, await sealed.combined(), additionalData);
  // Android 7 to 8.1 leaves room for the tag in the output, and the library returns all of it.
  return Platform.OS === "android"
    ? new Uint8Array(Buffer.concat([plain, Buffer.alloc(16)]))
    : plain;
}
