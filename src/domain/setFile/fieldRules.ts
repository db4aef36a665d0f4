import { AGITATION_IDS, DRAIN_TYPES, FILL_TYPES } from '../bath';
import { CHEMICAL_TYPES } from '../channelAssignment';
import { DOSING_MODES } from '../dosing';
import { formatNumber } from '../format/quantities';
import {
  CHANNEL_COUNT,
  MAX_BATH_COUNT,
  MAX_NAME_LENGTH,
  MAX_PROGRAM_COUNT,
  MAX_RECORD_LENGTH,
  MAX_SET_NAME_LENGTH,
  MAX_SITE_NOTE_LENGTH,
  RANGES,
  type Range,
} from '../limits';
import { SET_FILE_SCHEMA_VERSION } from './setFileFormat';
import { MAX_MODEL_CODE_LENGTH } from './setFileSchema';

/** Completes the sentence "The <label> must be <requirement>". */
type FieldRule = [label: string, requirement: string];

const OBJECT_REQUIREMENT = 'a group of settings';
const SET_NAME_RULE: FieldRule = ['set name', describeLength(MAX_SET_NAME_LENGTH)];
const ARRAY_ITEM_RULE: FieldRule = ['entry', OBJECT_REQUIREMENT];

const RULES_BY_KEY: Partial<Record<PropertyKey, FieldRule>> = {
  schemaVersion: ['file version', `the number ${SET_FILE_SCHEMA_VERSION}`],
  set: ['program set', OBJECT_REQUIREMENT],
  siteNote: ['site note', `text of up to ${MAX_SITE_NOTE_LENGTH} characters`],
  modelCode: ['machine model', describeLength(MAX_MODEL_CODE_LENGTH)],
  channelAssignments: ['chemical list', `at most ${CHANNEL_COUNT} chemicals long`],
  channel: ['channel', describeRange(RANGES.channel)],
  name: ['name', describeLength(MAX_NAME_LENGTH)],
  chemicalType: ['chemical type', describeOptions(CHEMICAL_TYPES)],
  flowRateMlPerMin: ['pump flow', describeRange(RANGES.flowRateMlPerMin, ' mL/min')],
  programs: ['program list', `at most ${MAX_PROGRAM_COUNT} programs long`],
  slot: ['slot', describeRange(RANGES.slot)],
  rawRecord: ['view-only data', `1 to ${formatNumber(MAX_RECORD_LENGTH)} bytes in base64`],
  baths: ['bath list', `1 to ${MAX_BATH_COUNT} baths long`],
  index: ['bath index', describeRange(RANGES.bathIndex)],
  fillType: ['fill type', describeOptions(FILL_TYPES)],
  levelPct: ['water level', describeRange(RANGES.levelPct, '%')],
  tempC: ['temperature', describeRange(RANGES.tempC, ' °C')],
  agitationId: ['agitation profile', describeOptions(AGITATION_IDS)],
  rpmWash: ['wash speed', 'a whole number of rpm'],
  durationMin: ['bath time', describeRange(RANGES.durationMin, ' min')],
  dosing: ['chemical dosing', OBJECT_REQUIREMENT],
  mode: ['dosing mode', describeOptions(DOSING_MODES)],
  parallelSec: ['parallel dosing time', describeRange(RANGES.parallelSec, ' s')],
  steps: ['dose list', `at most ${CHANNEL_COUNT} doses long`],
  order: ['dosing order', describeRange(RANGES.channel)],
  durationSec: ['dosing time', describeRange(RANGES.durationSec, ' s')],
  enabled: ['on/off setting', 'true or false'],
  drainType: ['drain type', describeOptions(DRAIN_TYPES)],
  spinRpm: ['spin speed', 'a whole number of rpm'],
  spinDurationMin: ['spin time', describeRange(RANGES.spinDurationMin, ' min')],
};

/** `path` starts at the root of the file and ends in a key or an array index. */
export function getFieldRule(path: PropertyKey[]): FieldRule {
  if (path.join('.') === 'set.name') {
    return SET_NAME_RULE;
  }
  return RULES_BY_KEY[path[path.length - 1]] ?? ARRAY_ITEM_RULE;
}

function describeRange(range: Range, unitSuffix = ''): string {
  return `a whole number from ${range.min} to ${formatNumber(range.max)}${unitSuffix}`;
}

function describeLength(maxLength: number): string {
  return `text of 1 to ${maxLength} characters`;
}

function describeOptions(options: readonly string[]): string {
  return `${options.slice(0, -1).join(', ')} or ${options.at(-1)}`;
}
