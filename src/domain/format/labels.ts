import type { AgitationId, BathPhase, DrainType, FillType } from '../bath';
import type { ChemicalType } from '../channelAssignment';
import type { DosingMode } from '../dosing';
import { MAX_BATH_COUNT, MAX_PROGRAM_COUNT } from '../limits';
import type { ControllerLanguage, TempRegMode } from '../maintenance';

export const PHASE_LABELS: Record<BathPhase, string> = {
  fill: 'Fill type',
  level: 'Water level',
  temperature: 'Temperature',
  agitation: 'Agitation profile',
  dosing: 'Chemical dosing',
  drain: 'Drain type',
};

export const FILL_TYPE_LABELS: Record<FillType, string> = {
  cold: 'Cold',
  hot: 'Hot',
  mixed: 'Mixed',
  recirculate: 'Recirculate',
};

export const AGITATION_LABELS: Record<AgitationId, string> = {
  gentle: 'Gentle',
  normal: 'Normal',
  heavy: 'Heavy',
  soak: 'Soak',
};

export const DOSING_MODE_LABELS: Record<DosingMode, string> = {
  parallel: 'Parallel',
  series: 'Series',
};

export const DRAIN_TYPE_LABELS: Record<DrainType, string> = {
  normal: 'Drain',
  spinLow: 'Low spin',
  spinHigh: 'High spin',
  noDrain: 'No drain',
};

export const CHEMICAL_TYPE_LABELS: Record<ChemicalType, string> = {
  detergent: 'Detergent',
  alkali: 'Alkali',
  chlorineBleach: 'Chlorine bleach',
  oxygenBleach: 'Oxygen bleach',
  sour: 'Sour',
  softener: 'Softener',
  starch: 'Starch',
  antichlor: 'Antichlor',
  other: 'Other',
};

export const TEMP_REG_MODE_LABELS: Record<TempRegMode, string> = {
  onOff: 'On / off',
  proportional: 'Proportional',
};

export const LANGUAGE_LABELS: Record<ControllerLanguage, string> = {
  EN: 'English',
  DE: 'German',
  FR: 'French',
  ES: 'Spanish',
  NL: 'Dutch',
  IT: 'Italian',
};

export const VIEW_ONLY_LABEL = 'Unsupported – view only';
export const SET_FULL_MESSAGE = `A set holds ${MAX_PROGRAM_COUNT} programs`;
export const PROGRAM_FULL_MESSAGE = `A program holds ${MAX_BATH_COUNT} baths`;
