import { z } from 'zod';
import type { Dose } from './dosing';
import { CHANNELS, MAX_NAME_LENGTH, RANGES } from './limits';
import { createIntegerSchema, createNameSchema, createUniqueArraySchema } from './schemaBuilders';

export const CHEMICAL_TYPES = [
  'detergent',
  'alkali',
  'chlorineBleach',
  'oxygenBleach',
  'sour',
  'softener',
  'starch',
  'antichlor',
  'other',
] as const;
export type ChemicalType = (typeof CHEMICAL_TYPES)[number];

const channelAssignmentSchema = z.object({
  channel: createIntegerSchema(RANGES.channel),
  name: createNameSchema(MAX_NAME_LENGTH),
  chemicalType: z.enum(CHEMICAL_TYPES),
  flowRateMlPerMin: createIntegerSchema(RANGES.flowRateMlPerMin).nullable(),
});
export type ChannelAssignment = z.infer<typeof channelAssignmentSchema>;

export const channelAssignmentsSchema = createUniqueArraySchema(channelAssignmentSchema, 'channel');

/** Offered to the user for confirmation; never applied without it. */
export const COMMON_CHANNEL_ASSIGNMENTS: ChannelAssignment[] = [
  { channel: 1, name: 'Detergent', chemicalType: 'detergent', flowRateMlPerMin: null },
  { channel: 2, name: 'Alkali', chemicalType: 'alkali', flowRateMlPerMin: null },
  { channel: 3, name: 'Bleach', chemicalType: 'chlorineBleach', flowRateMlPerMin: null },
  { channel: 4, name: 'Sour', chemicalType: 'sour', flowRateMlPerMin: null },
  { channel: 5, name: 'Softener', chemicalType: 'softener', flowRateMlPerMin: null },
];

export function findAssignment(
  assignments: ChannelAssignment[],
  channel: number
): ChannelAssignment | null {
  return assignments.find(assignment => assignment.channel === channel) ?? null;
}

export function getChannelName(assignments: ChannelAssignment[], channel: number): string {
  return findAssignment(assignments, channel)?.name ?? `Channel ${channel}`;
}

/** Returns null unless the user entered a measured pump flow for the channel. */
export function calculateDoseVolumeMl(assignments: ChannelAssignment[], dose: Dose): number | null {
  const flowRateMlPerMin = findAssignment(assignments, dose.channel)?.flowRateMlPerMin;
  return flowRateMlPerMin ? (flowRateMlPerMin * dose.durationSec) / 60 : null;
}

/** Replaces the channel's assignment, or removes it if `assignment` is null. */
export function replaceAssignment(
  assignments: ChannelAssignment[],
  channel: number,
  assignment: ChannelAssignment | null
): ChannelAssignment[] {
  return CHANNELS.flatMap(
    other => (other === channel ? assignment : findAssignment(assignments, other)) ?? []
  );
}
