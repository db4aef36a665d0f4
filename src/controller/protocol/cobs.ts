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

/** `encoded` must contain no zero. Returns no bytes if a run extends past its end. */
export function decodeCobs(encoded: number[]): number[] {
  const decoded: number[] = [];
  let prefixIndex = 0;
  while (prefixIndex < encoded.length) {
    const nextPrefixIndex = prefixIndex + encoded[prefixIndex];
    decoded.push(...encoded.slice(prefixIndex + 1, nextPrefixIndex), 0);
    prefixIndex = nextPrefixIndex;
  }
  return prefixIndex === encoded.length ? decoded.slice(0, -1) : [];
}
