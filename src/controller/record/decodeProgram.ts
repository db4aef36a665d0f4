import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { clearUnusedSpinFields } from '@/domain/bath';
import type { DecodedProgram } from '@/domain/decodedBath';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { findModelByCode, type MachineModel } from '@/domain/machineModels';
import {
  editableContentSchema,
  type EditableContent,
  type ProgramContent,
  type ViewOnlyContent,
} from '@/domain/program';
import { truncateText } from '@/domain/text';
import { isProgramValid } from '@/domain/validation/validateProgram';
import type { SlotRecord } from '../memoryLayout';
import { areBytesEqual } from '../protocol/bytes';
import { encodeProgram } from './encodeProgram';
import { parseRecord } from './parseRecord';

/**
 * A program is editable only if it is valid and encodes to the bytes that were read. Any other is
 * view-only and keeps its record, so reading and then writing always reproduces the bytes.
 */
export function decodeProgram({ slot, record }: SlotRecord, model: MachineModel): ProgramContent {
  const decoded = parseRecord(record, model);
  const content = convertToEditable(decoded, slot);
  const context = { modelCode: model.code, channelAssignments: [] };
  if (
    content &&
    isProgramValid(content, context) &&
    areBytesEqual(encodeProgram(content, model), record)
  ) {
    return content;
  }
  const name = truncateText(decoded.name.trim(), MAX_NAME_LENGTH).trim() || `Program ${slot}`;
  return { slot, name, rawRecord: toBase64(record), modelCode: model.code };
}

/** Returns null if the model table lacks the program's model. */
export function parseViewOnlyProgram(program: ViewOnlyContent): DecodedProgram | null {
  const model = findModelByCode(program.modelCode);
  return model && parseRecord(fromBase64(program.rawRecord), model);
}

/** Returns null unless every field was decoded within its range. */
export function convertToEditable(decoded: DecodedProgram, slot: number): EditableContent | null {
  const content = editableContentSchema.safeParse({ ...decoded, slot }).data;
  return content && decoded.isComplete
    ? { ...content, baths: content.baths.map(clearUnusedSpinFields) }
    : null;
}
