import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { AGITATION_IDS, DRAIN_TYPES, FILL_TYPES, type Bath } from '@/domain/bath';
import { DOSING_MODES, getDoseIntervals, type Dosing } from '@/domain/dosing';
import type { MachineModel } from '@/domain/machineModels';
import { isEditable, type ProgramContent } from '@/domain/program';
import { encodeLevel, encodeRpm } from '@/domain/scaling';
import { encodeUint16 } from '../protocol/bytes';

/** A dose is 16 bits: the channel in the high 4, and the seconds in the low 12. */
export const DOSE_CHANNEL_MULTIPLIER = 0x1000;

/** Encodes a valid program as the record of docs/protocol.md. */
export function encodeProgram(program: ProgramContent, model: MachineModel): Uint8Array {
  if (isEditable(program)) {
    const bathBytes = program.baths.flatMap(bath => encodeBath(bath, model));
    return Uint8Array.from([...encodeName(program.name), program.baths.length, ...bathBytes]);
  }
  if (program.modelCode !== model.code) {
    throw new Error(`rawRecord is scaled for modelCode=${program.modelCode}, not ${model.code}`);
  }
  return fromBase64(program.rawRecord);
}

function encodeBath(bath: Bath, model: MachineModel): number[] {
  return [
    ...encodeName(bath.name),
    FILL_TYPES.indexOf(bath.fillType),
    encodeLevel(bath.levelPct, model),
    bath.tempC,
    AGITATION_IDS.indexOf(bath.agitationId),
    encodeRpm(bath.rpmWash, model),
    bath.durationMin,
    DRAIN_TYPES.indexOf(bath.drainType),
    bath.spinRpm === null ? 0 : encodeRpm(bath.spinRpm, model),
    bath.spinDurationMin ?? 0,
    ...encodeDosing(bath.dosing),
  ];
}

function encodeDosing(dosing: Dosing): number[] {
  const doses = getDoseIntervals(dosing);
  // Without doses the mode has no effect, so it must not make two records differ.
  const mode = doses.length === 0 ? 'parallel' : dosing.mode;
  const doseBytes = doses.flatMap(dose =>
    encodeUint16(dose.channel * DOSE_CHANNEL_MULTIPLIER + dose.durationSec)
  );
  return [DOSING_MODES.indexOf(mode), doses.length, ...doseBytes];
}

function encodeName(name: string): number[] {
  const bytes = utf8fromStringLoose(name);
  return [bytes.length, ...bytes];
}
