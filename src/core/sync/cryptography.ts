export type Bytes = Uint8Array<ArrayBuffer>;

/** What encrypting adds: the nonce and the tag. */
export const ADDED_BYTES = 28;

/** The platform's own randomness and AES-256-GCM: a cipher in JavaScript is too slow on Hermes. */
export interface Cryptography {
  randomBytes(count: number): Bytes;
  /** Gives a fresh 12-byte nonce, the ciphertext and the 16-byte tag, in that order. */
  encrypt(key: Bytes, plain: Bytes, associated: Bytes): Promise<Bytes>;
  /** Rejects unless `sealed` came from `encrypt` with the same key and associated data. */
  decrypt(key: Bytes, sealed: Bytes, associated: Bytes): Promise<Bytes>;
}
