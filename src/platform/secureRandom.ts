export interface SecureRandom {
  /** Fills `bytes` from a cryptographic generator, and returns it. */
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
}
