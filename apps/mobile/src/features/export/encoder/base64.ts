// Hermes has both, but React Native's types leave them out.
declare function btoa(characters: string): string;
declare function atob(base64: string): string;

/** Well under the number of arguments that a call can take. */
const BYTES_PER_CALL = 8192;

/** Leaves every loop over the bytes to the engine's native code, since Hermes has no JIT. */
export function toBase64({ buffer, byteOffset, byteLength }: Float32Array): string {
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  const runs: unknown[] = [];

  for (let start = 0; start < byteLength; start += BYTES_PER_CALL) {
    // A spread would walk the bytes with an iterator.
    const run = bytes.subarray(start, start + BYTES_PER_CALL);
    runs.push(Reflect.apply(String.fromCharCode, null, run));
  }
  return btoa(runs.join(''));
}

/** For encoded audio, which is small enough for a loop. */
export function fromBase64(text: string): Uint8Array<ArrayBuffer> {
  const characters = atob(text);
  const bytes = new Uint8Array(characters.length);

  for (let index = 0; index < bytes.length; index++) bytes[index] = characters.charCodeAt(index);
  return bytes;
}
