import type { Bath } from '../bath';
import {
  calculateDoseVolumeMl,
  findAssignment,
  type ChannelAssignment,
} from '../channelAssignment';
import type { DecodedBath, UnknownCode } from '../decodedBath';
import { getEnabledSteps, type Dose } from '../dosing';
import { calculateBathTimeMin } from '../programTotals';
import { COMMON_UNITS, UNITS, type UnitSystem } from '../units';
import {
  AGITATION_LABELS,
  DOSING_MODE_LABELS,
  DRAIN_TYPE_LABELS,
  FILL_TYPE_LABELS,
  PHASE_LABELS,
} from './labels';
import {
  formatCount,
  formatQuantity,
  formatRpm,
  formatTemperature,
  joinDetails,
} from './quantities';

export type FormatContext = { unitSystem: UnitSystem; channelAssignments: ChannelAssignment[] };

/** Formatted values by field label, in the order of the phases. */
type BathFields = Map<string, string>;

/** "5 baths · 27 min" */
export function summarizeBaths(baths: Pick<Bath, 'durationMin'>[]): string {
  return `${formatCount(baths.length, 'bath')} · ${calculateBathTimeMin(baths)} min`;
}

/** "Mixed · 70% · 35 °C · Drain" */
export function summarizeBath(bath: Bath, unitSystem: UnitSystem): string {
  return [
    FILL_TYPE_LABELS[bath.fillType],
    `${bath.levelPct}%`,
    formatTemperature(bath.tempC, unitSystem),
    DRAIN_TYPE_LABELS[bath.drainType],
  ].join(' · ');
}

/** Formats each field that applies to the bath. */
export function formatBathFields(bath: DecodedBath, context: FormatContext): BathFields {
  const fields: BathFields = new Map([
    [PHASE_LABELS.fill, formatCode(bath.fillType, FILL_TYPE_LABELS)],
    [PHASE_LABELS.level, `${bath.levelPct}%`],
    [PHASE_LABELS.temperature, formatTemperature(bath.tempC, context.unitSystem)],
    [PHASE_LABELS.agitation, formatCode(bath.agitationId, AGITATION_LABELS)],
    ['Wash speed', formatRpm(bath.rpmWash)],
    ['Bath time', `${bath.durationMin} min`],
    [PHASE_LABELS.dosing, summarizeDosing(bath.dosing)],
  ]);
  for (const step of getEnabledSteps(bath.dosing)) {
    const durationSec =
      bath.dosing.mode === 'parallel' ? bath.dosing.parallelSec : step.durationSec;
    fields.set(formatChannelLabel(step.channel, context.channelAssignments), `${durationSec} s`);
  }
  fields.set(PHASE_LABELS.drain, formatCode(bath.drainType, DRAIN_TYPE_LABELS));
  if (bath.spinRpm !== null) {
    fields.set('Spin speed', formatRpm(bath.spinRpm));
  }
  if (bath.spinDurationMin !== null) {
    fields.set('Spin time', `${bath.spinDurationMin} min`);
  }
  return fields;
}

/** "Normal · 40 rpm" */
export function summarizeAgitation(bath: Bath): string {
  return `${AGITATION_LABELS[bath.agitationId]} · ${formatRpm(bath.rpmWash)}`;
}

/** "High spin · 1,000 rpm · 4 min". An invalid program's spin can lack either value. */
export function summarizeDrain({ drainType, spinRpm, spinDurationMin }: Bath): string {
  return joinDetails([
    DRAIN_TYPE_LABELS[drainType],
    spinRpm === null ? null : formatRpm(spinRpm),
    spinDurationMin === null ? null : `${spinDurationMin} min`,
  ]);
}

/** "Series · 2, 1, 3", "Parallel · 4, 5" or "No dosing" */
export function summarizeDosing(dosing: DecodedBath['dosing']): string {
  const channels = getEnabledSteps(dosing).map(step => step.channel);
  if (channels.length === 0) {
    return 'No dosing';
  }
  return `${formatCode(dosing.mode, DOSING_MODE_LABELS)} · ${channels.join(', ')}`;
}

/** "20 s · 100 mL" */
export function formatDoseAmount(dose: Dose, context: FormatContext): string {
  return joinDetails([
    formatQuantity(dose.durationSec, COMMON_UNITS.seconds),
    formatDoseVolume(dose, context),
  ]);
}

/** Returns null unless the channel's pump flow is known. */
export function formatDoseVolume(dose: Dose, context: FormatContext): string | null {
  const volumeMl = calculateDoseVolumeMl(context.channelAssignments, dose);
  return volumeMl === null ? null : formatQuantity(volumeMl, UNITS[context.unitSystem].volume);
}

export function formatChannelLabel(channel: number, assignments: ChannelAssignment[]): string {
  const assignment = findAssignment(assignments, channel);
  return assignment ? `Channel ${channel} (${assignment.name})` : `Channel ${channel}`;
}

function formatCode<Code extends string>(
  code: Code | UnknownCode,
  labels: Record<Code, string>
): string {
  return typeof code === 'number' ? `Code ${code}` : labels[code];
}
