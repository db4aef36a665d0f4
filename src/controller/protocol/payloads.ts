import { isInRange, MAX_RECORD_LENGTH, RANGES } from '@/domain/limits';
import {
  CONTROLLER_LANGUAGES,
  controllerParamsSchema,
  TEMP_REG_MODES,
  type ControllerParams,
  type Counters,
} from '@/domain/maintenance';
import type { ControllerInfo, Directory, SlotEntry } from '../controllerLink';
import { areBytesEqual, encodeUint16, encodeUint32, type ByteReader } from './bytes';
import { MIN_PACKET_LENGTH } from './constants';

// Each decoder throws if the payload is short or holds an invalid value.

/** The magic "WWLC" and protocol version 1. The controller's response starts with the same bytes. */
export const HANDSHAKE_PAYLOAD = Uint8Array.of(0x57, 0x57, 0x4c, 0x43, 1);

type Handshake = ControllerInfo & { maxPacketLength: number; maxRequestsInFlight: number };

export function decodeHandshake(reader: ByteReader): Handshake {
  const magicAndVersion = reader.readBytes(HANDSHAKE_PAYLOAD.length);
  if (!areBytesEqual(magicAndVersion, HANDSHAKE_PAYLOAD)) {
    throw new RangeError(`Unsupported magicAndVersion=[${magicAndVersion}]`);
  }
  const handshake = {
    modelId: reader.readUint16(),
    isRunning: reader.readUint8() !== 0,
    isBatteryFree: reader.readUint8() !== 0,
    maxPacketLength: reader.readUint16(),
    maxRequestsInFlight: reader.readUint8(),
  };
  if (handshake.maxPacketLength < MIN_PACKET_LENGTH || handshake.maxRequestsInFlight === 0) {
    throw new RangeError(`Invalid link limits in handshake=${JSON.stringify(handshake)}`);
  }
  return handshake;
}

/** A commit request has the same layout as a directory. */
export function encodeDirectory({ revision, entries }: Directory): Uint8Array {
  const entryBytes = entries.flatMap(({ slot, length, crc }) => [
    slot,
    ...encodeUint16(length),
    ...encodeUint32(crc),
  ]);
  return Uint8Array.of(...encodeUint32(revision), ...entryBytes);
}

export function decodeDirectory(reader: ByteReader): Directory {
  const revision = reader.readUint32();
  const entries: SlotEntry[] = [];
  while (reader.hasRemainingBytes()) {
    const entry = {
      slot: reader.readUint8(),
      length: reader.readUint16(),
      crc: reader.readUint32(),
    };
    const slotRange = { min: (entries.at(-1)?.slot ?? 0) + 1, max: RANGES.slot.max };
    if (!isInRange(entry.slot, slotRange) || entry.length > MAX_RECORD_LENGTH) {
      throw new RangeError(`Invalid directory entry: slot=${entry.slot}, length=${entry.length}`);
    }
    entries.push(entry);
  }
  return { revision, entries };
}

export function decodeCounters(reader: ByteReader): Counters {
  return {
    programsRun: reader.readUint32(),
    workingHours: reader.readUint32(),
    sinceService: reader.readUint32(),
  };
}

export function encodeParams(params: ControllerParams): Uint8Array {
  return Uint8Array.of(
    TEMP_REG_MODES.indexOf(params.tempRegMode),
    params.hysteresisC,
    ...encodeUint16(params.serviceInterval),
    CONTROLLER_LANGUAGES.indexOf(params.language)
  );
}

export function decodeParams(reader: ByteReader): ControllerParams {
  return controllerParamsSchema.parse({
    tempRegMode: TEMP_REG_MODES[reader.readUint8()],
    hysteresisC: reader.readUint8(),
    serviceInterval: reader.readUint16(),
    language: CONTROLLER_LANGUAGES[reader.readUint8()],
  });
}
