// Consistent Overhead Byte Stuffing, for inputs of at most 253 bytes. The output contains no zero,
// so a zero can delimit frames: each run between zeros is prefixed with its length plus one.

export function encodeCobs(bytes: number[]): number[] {
  const encoded = [1];
  let prefixIndex = 0;
  for (const byte of bytes) {
    if (byte === 0) {
      prefixIndex = encoded.length;
      encoded.push(1);
    } else {
      encoded[prefixIndex]++;
      encoded.push(byte);
    }
  }
  return encoded;
}

/** `encoded` must contain no zero. Damaged input decodes to bytes that fail the frame's CRC. */
export function decodeCobs(encoded: number[]): number[] {
  const decoded: number[] = [];
  for (let prefixIndex = 0; prefixIndex < encoded.length; prefixIndex += encoded[prefixIndex]) {
    decoded.push(...encoded.slice(prefixIndex + 1, prefixIndex + encoded[prefixIndex]), 0);
  }
  return decoded.slice(0, -1);
}
