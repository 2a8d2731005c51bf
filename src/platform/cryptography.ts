import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomValues,
} from "expo-crypto";
import { ADDED_BYTES, type Bytes, type Cryptography } from "@/core/sync/cryptography";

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
    const plain = (await aesDecryptAsync(data, aesKey, { additionalData })) as Bytes;
    // Android 7 to 8.1 adds zeros in the tag's place.
    return plain.subarray(0, sealed.length - ADDED_BYTES);
  },
};
