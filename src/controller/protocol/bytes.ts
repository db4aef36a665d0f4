/** Reads big-endian fields in sequence. Throws RangeError on a read past the end. */
export class ByteReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  hasRemainingBytes(): boolean {
    return this.offset < this.bytes.length;
  }

  readBytes(length: number): Uint8Array {
    const endOffset = this.offset + length;
    if (endOffset > this.bytes.length) {
      throw new RangeError(`Read to endOffset=${endOffset} exceeds length=${this.bytes.length}`);
    }
    const bytes = this.bytes.subarray(this.offset, endOffset);
    this.offset = endOffset;
    return bytes;
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.bytes.length - this.offset);
  }

  readUint8(): number {
    return this.readBytes(1)[0];
  }

  readUint16(): number {
    return this.readUint8() * 0x100 + this.readUint8();
  }

  readUint32(): number {
    return this.readUint16() * 0x10000 + this.readUint16();
  }
}

export function encodeUint16(value: number): number[] {
  return [Math.floor(value / 0x100), value % 0x100];
}

export function encodeUint32(value: number): number[] {
  return [...encodeUint16(Math.floor(value / 0x10000)), ...encodeUint16(value % 0x10000)];
}

export function splitBytes(bytes: Uint8Array, maxChunkLength: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / maxChunkLength) }, (_, index) =>
    bytes.subarray(index * maxChunkLength, (index + 1) * maxChunkLength)
  );
}

export function concatBytes(chunks: Uint8Array[]): Uint8Array {
  return Uint8Array.from(chunks.flatMap(chunk => [...chunk]));
}

export function areBytesEqual(a: Uint8Array, b: Uint8Array): boolean {
  return a.length === b.length && a.every((byte, index) => byte === b[index]);
}
