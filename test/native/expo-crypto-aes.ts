import { nodeCryptography } from "@/platform/node/cryptography";

export const AESEncryptionKey = { import: async (bytes) => ({ bytes }) };

export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => bytes }) };

export async function aesEncryptAsync(plain, key, { additionalData }) {
  return AESSealedData.fromCombined(
    await nodeCryptography.encrypt(key.bytes, plain, additionalData),
  );
}

export async function aesDecryptAsync(sealed, key, { additionalData }) {
  return nodeCryptography.decrypt(key.bytes, await sealed.combined(), additionalData);
}
