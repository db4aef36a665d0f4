import { fromHex, toHex } from '@exodus/bytes/hex.js';
import fc from 'fast-check';
import { concatBytes, splitBytes } from './bytes';
import { encodeFrame, FrameParser } from './frame';

const FRAME = { sequence: 7, opcode: 0x11, payload: Uint8Array.of(0, 24) };
const NEXT_FRAME = { ...FRAME, sequence: 8 };

function parsePackets(...packets: Uint8Array[]) {
  const parser = new FrameParser();
  return packets.flatMap(packet => parser.parsePacket(packet));
}

test('encodes the example of docs/protocol.md', () => {
  expect(toHex(encodeFrame(FRAME))).toBe('000407110206188c4f57cf00');
});

test('reassembles any frame from packets of any length', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 215, size: 'max' }),
      fc.integer({ min: 1, max: 244 }),
      (payload, packetLength) => {
        const frame = { ...FRAME, payload };
        expect(parsePackets(...splitBytes(encodeFrame(frame), packetLength))).toEqual([frame]);
      }
    ),
    { seed: 1 }
  );
});

test('separates two frames in one packet', () => {
  expect(parsePackets(concatBytes([encodeFrame(FRAME), encodeFrame(NEXT_FRAME)]))).toEqual([
    FRAME,
    NEXT_FRAME,
  ]);
});

test('resynchronises after garbage', () => {
  expect(parsePackets(fromHex('ff00a5a5c8'), encodeFrame(FRAME))).toEqual([FRAME]);
});

test('resynchronises after a truncated frame', () => {
  expect(parsePackets(encodeFrame(FRAME).subarray(0, 6), encodeFrame(NEXT_FRAME))).toEqual([
    NEXT_FRAME,
  ]);
});

test('drops a frame with a duplicated packet', () => {
  const [first, second, third] = splitBytes(encodeFrame(FRAME), 4);

  expect(parsePackets(first, second, second, third)).toEqual([]);
});

test.each([...encodeFrame(FRAME).keys()])(
  'drops only the frame that is corrupt at offset %i',
  offset => {
    const corruptBytes = encodeFrame(FRAME);
    corruptBytes[offset] += 1;

    expect(parsePackets(corruptBytes, encodeFrame(NEXT_FRAME))).toEqual([NEXT_FRAME]);
  }
);
