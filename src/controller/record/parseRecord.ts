import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { AGITATION_IDS, DRAIN_TYPES, FILL_TYPES } from '@/domain/bath';
import type { DecodedBath, DecodedProgram, UnknownCode } from '@/domain/decodedBath';
import { DOSING_MODES, type DoseStep } from '@/domain/dosing';
import type { MachineModel } from '@/domain/machineModels';
import { decodeLevel, decodeRpm } from '@/domain/scaling';
import { ByteReader } from '../protocol/bytes';
import { DOSE_CHANNEL_MULTIPLIER } from './encodeProgram';

/** Reads a record without validating it. A truncated record yields the baths that are complete. */
export function parseRecord(record: Uint8Array, model: MachineModel): DecodedProgram {
  const reader = new ByteReader(record);
  const program: DecodedProgram = { name: '', baths: [], isComplete: false };
  try {
    program.name = readName(reader);
    const bathCount = reader.readUint8();
    for (let index = 0; index < bathCount; index++) {
      program.baths.push(readBath(reader, index, model));
    }
    program.isComplete = true;
  } catch (error) {
    if (!(error instanceof RangeError)) {
      throw error;
    }
  }
  return program;
}

function readBath(reader: ByteReader, index: number, model: MachineModel): DecodedBath {
  return {
    index,
    name: readName(reader),
    fillType: readCode(reader, FILL_TYPES),
    levelPct: decodeLevel(reader.readUint8(), model),
    tempC: reader.readUint8(),
    agitationId: readCode(reader, AGITATION_IDS),
    rpmWash: decodeRpm(reader.readUint8(), model),
    durationMin: reader.readUint8(),
    drainType: readCode(reader, DRAIN_TYPES),
    spinRpm: decodeRpm(reader.readUint8(), model) || null,
    spinDurationMin: reader.readUint8() || null,
    dosing: readDosing(reader),
  };
}

function readDosing(reader: ByteReader): DecodedBath['dosing'] {
  const mode = readCode(reader, DOSING_MODES);
  const steps = Array.from({ length: reader.readUint8() }, (_, index) =>
    readDoseStep(reader, index)
  );
  const parallelSec = mode === 'parallel' ? steps[0]?.durationSec ?? 0 : 0;
  // Parallel doses of unequal length have no equivalent in the app, so the mode stays a raw code.
  const hasUnequalTimes =
    mode === 'parallel' && steps.some(step => step.durationSec !== parallelSec);
  return { mode: hasUnequalTimes ? DOSING_MODES.indexOf(mode) : mode, parallelSec, steps };
}

function readDoseStep(reader: ByteReader, index: number): DoseStep {
  const dose = reader.readUint16();
  return {
    channel: Math.floor(dose / DOSE_CHANNEL_MULTIPLIER),
    order: index + 1,
    durationSec: dose % DOSE_CHANNEL_MULTIPLIER,
    enabled: true,
  };
}

function readCode<Value>(reader: ByteReader, values: readonly Value[]): Value | UnknownCode {
  const code = reader.readUint8();
  return values[code] ?? code;
}

function readName(reader: ByteReader): string {
  return utf8toStringLoose(reader.readBytes(reader.readUint8()));
}
