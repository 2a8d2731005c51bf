import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomValues,
} from "expo-crypto";
import type { Bytes, Cryptography } from "@/core/sync/cryptography";

/** Native on a phone, and Web Crypto in the browser. */
export const cryptography: Cryptography = {
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  async encrypt(key, plain, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealed = await aesEncryptAsync(plain, aesKey, { additionalData });
    return (await sealed.combined()) as Bytes;
  },
  async decrypt(key, sealed, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const data = AESSealedData.fromCombined(sealed);
    return (await aesDecryptAsync(data, aesKey, { additionalData })) as Bytes;
  },
};
