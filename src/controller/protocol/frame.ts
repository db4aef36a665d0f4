import { crc32 } from '@exodus/bytes/crc.js';
import { ByteReader, encodeUint32 } from './bytes';
import { decodeCobs, encodeCobs } from './cobs';

const DELIMITER = 0;
const HEADER_LENGTH = 3;
const CRC_LENGTH = 4;

export type Frame = { sequence: number; opcode: number; payload: Uint8Array };

export function encodeFrame({ sequence, opcode, payload }: Frame): Uint8Array {
  const body = Uint8Array.of(sequence, opcode, payload.length, ...payload);
  const encodedBody = encodeCobs([...body, ...encodeUint32(crc32(body))]);
  return Uint8Array.of(DELIMITER, ...encodedBody, DELIMITER);
}

/** Reassembles frames from packets. It drops damaged data and resumes at the next delimiter. */
export class FrameParser {
  private pendingBytes: number[] = [];

  /** Returns the frames that this packet completes. */
  parsePacket(packet: Uint8Array): Frame[] {
    const frames: Frame[] = [];
    for (const byte of packet) {
      if (byte !== DELIMITER) {
        this.pendingBytes.push(byte);
        continue;
      }
      const frame = decodeFrame(Uint8Array.from(decodeCobs(this.pendingBytes)));
      this.pendingBytes = [];
      if (frame) {
        frames.push(frame);
      }
    }
    return frames;
  }
}

function decodeFrame(bytes: Uint8Array): Frame | null {
  const [sequence, opcode, payloadLength] = bytes;
  if (bytes.length !== HEADER_LENGTH + payloadLength + CRC_LENGTH) {
    return null;
  }
  const reader = new ByteReader(bytes);
  const body = reader.readBytes(HEADER_LENGTH + payloadLength);
  const isIntact = reader.readUint32() === crc32(body);
  return isIntact ? { sequence, opcode, payload: body.subarray(HEADER_LENGTH) } : null;
}
