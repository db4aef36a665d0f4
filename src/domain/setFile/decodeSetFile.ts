import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { findModelByCode } from '../machineModels';
import { clampProgramSpeeds, type SpeedChange } from '../modelChange';
import { sortBySlot, type SetContent } from '../programSet';
import { describeFileIssue } from './describeFileIssue';
import { MAX_SET_FILE_BYTES, MAX_SET_FILE_MEGABYTES, SET_FILE_FORMAT } from './setFileFormat';
import { formatMarkerSchema, setFileSchema } from './setFileSchema';

type DecodeSuccess = {
  isValid: true;
  content: SetContent;
  /** The file's modelCode if the model table lacks it; content.modelCode is then null. */
  unknownModelCode: string | null;
  clampedSpeeds: SpeedChange[];
};

/** `reason` is one line for the user. */
type DecodeFailure = { isValid: false; reason: string };

const REASONS = {
  empty: 'The file is empty. Ask for it to be sent again.',
  tooLarge: `The file is larger than ${MAX_SET_FILE_MEGABYTES} MB, too large for a program set.`,
  wrongFormat: 'It is not a Washwright program set.',
  invalidEncoding: 'Some of its text is damaged, or it was not saved as UTF-8.',
  invalidJson: 'The file is cut short or damaged. Ask for it to be sent again.',
};

export function decodeSetFile(bytes: Uint8Array): DecodeSuccess | DecodeFailure {
  if (bytes.length === 0) {
    return { isValid: false, reason: REASONS.empty };
  }
  if (bytes.length > MAX_SET_FILE_BYTES) {
    return { isValid: false, reason: REASONS.tooLarge };
  }
  let json: unknown;
  try {
    // Without `fatal`, an invalid byte in a name would silently become U+FFFD.
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
    json = JSON.parse(decoder.decode(bytes));
  } catch (error) {
    return { isValid: false, reason: describeParseError(error, bytes) };
  }
  if (!formatMarkerSchema.safeParse(json).success) {
    return { isValid: false, reason: REASONS.wrongFormat };
  }
  const result = setFileSchema.safeParse(json);
  return result.success
    ? applyModelLimits(result.data.set)
    : { isValid: false, reason: describeFileIssue(result.error.issues[0], json) };
}

function describeParseError(error: unknown, bytes: Uint8Array): string {
  if (!legacyHookDecode(bytes).includes(SET_FILE_FORMAT)) {
    return REASONS.wrongFormat;
  }
  return error instanceof SyntaxError ? REASONS.invalidJson : REASONS.invalidEncoding;
}

function applyModelLimits(content: SetContent): DecodeSuccess {
  const model = findModelByCode(content.modelCode);
  const { programs, changes } = clampProgramSpeeds(sortBySlot(content.programs), model);
  return {
    isValid: true,
    content: { ...content, modelCode: model?.code ?? null, programs },
    unknownModelCode: model ? null : content.modelCode,
    clampedSpeeds: changes,
  };
}
