import type { Bath } from '../bath';
import { findAssignment, type ChannelAssignment } from '../channelAssignment';
import { getEnabledSteps, listDosedChannels } from '../dosing';
import { renumberSteps } from './editDosing';

/** Target channel by source channel. Null drops the dose; a missing key is still undecided. */
export type ChannelMapping = Partial<Record<number, number | null>>;

/**
 * Maps each dosed channel to the target's channel with the same chemical type. A channel stays
 * undecided if it has no type, or if no single channel of the target is the match.
 */
export function matchChannels(
  baths: Bath[],
  sourceAssignments: ChannelAssignment[],
  targetAssignments: ChannelAssignment[]
): ChannelMapping {
  const mapping: ChannelMapping = {};
  for (const channel of listDosedChannels(baths)) {
    const source = findAssignment(sourceAssignments, channel);
    const target = source && findMatchingAssignment(source, targetAssignments);
    if (target && !Object.values(mapping).includes(target.channel)) {
      mapping[channel] = target.channel;
    }
  }
  return mapping;
}

export function applyChannelMapping(baths: Bath[], mapping: ChannelMapping): Bath[] {
  return baths.map(bath => {
    const steps = getEnabledSteps(bath.dosing).flatMap(step => {
      const channel = mapping[step.channel];
      if (channel === undefined) {
        throw new Error(`mapping has no entry for channel=${step.channel}`);
      }
      return channel === null ? [] : [{ ...step, channel }];
    });
    return { ...bath, dosing: { ...bath.dosing, steps: renumberSteps(steps) } };
  });
}

function findMatchingAssignment(
  source: ChannelAssignment,
  targets: ChannelAssignment[]
): ChannelAssignment | null {
  const sameType = targets.filter(target => target.chemicalType === source.chemicalType);
  const sameProduct = sameType.find(target => target.name === source.name);
  // Two products of type "other" have nothing in common.
  const isTypeDecisive = sameType.length === 1 && source.chemicalType !== 'other';
  return sameProduct ?? (isTypeDecisive ? sameType[0] : null);
}
