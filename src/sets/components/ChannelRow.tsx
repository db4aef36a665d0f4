import type { ReactElement } from 'react';
import { Chevron } from '@/components/common/ActionRow';
import { ListRow } from '@/components/common/ListRow';
import { ChannelBadge } from '@/components/laundry/ChannelBadge';
import { findAssignment, getChannelName, type ChannelAssignment } from '@/domain/channelAssignment';
import { CHEMICAL_TYPE_LABELS } from '@/domain/format/labels';
import { formatQuantity } from '@/domain/format/quantities';
import { UNITS, type UnitSystem } from '@/domain/units';
import { useSettings } from '@/hooks/useSettings';

type ChannelRowProps = { channel: number; assignments: ChannelAssignment[]; onPress?: () => void };

export function ChannelRow({ channel, assignments, onPress }: ChannelRowProps): ReactElement {
  const { unitSystem } = useSettings();
  return (
    <ListRow
      leading={<ChannelBadge channel={channel} />}
      title={getChannelName(assignments, channel)}
      subtitle={describeAssignment(findAssignment(assignments, channel), unitSystem)}
      trailing={onPress && <Chevron />}
      onPress={onPress}
    />
  );
}

function describeAssignment(assignment: ChannelAssignment | null, unitSystem: UnitSystem): string {
  if (!assignment) {
    return 'Not named';
  }
  const { chemicalType, flowRateMlPerMin } = assignment;
  const flowRate =
    flowRateMlPerMin === null
      ? 'Flow not measured'
      : formatQuantity(flowRateMlPerMin, UNITS[unitSystem].flowRate);
  return `${CHEMICAL_TYPE_LABELS[chemicalType]} · ${flowRate}`;
}
