import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { ChannelBadge } from '@/components/laundry/ChannelBadge';
import { getChannelName, type ChannelAssignment } from '@/domain/channelAssignment';
import type { Dose } from '@/domain/dosing';
import { formatDoseAmount } from '@/domain/format/describeBath';
import { useSettings } from '@/hooks/useSettings';

type DoseListProps = { doses: Dose[]; channelAssignments: ChannelAssignment[] };

export function DoseList({ doses, channelAssignments }: DoseListProps): ReactElement {
  const { unitSystem } = useSettings();
  return (
    <>
      {doses.map(dose => (
        <View key={dose.channel} className="mt-1 flex-row items-center gap-x-1.5">
          <ChannelBadge size="small" channel={dose.channel} />
          <Text isCompact variant="caption" className="flex-1">
            {getChannelName(channelAssignments, dose.channel)}
          </Text>
          <Text isCompact variant="caption" className="max-w-[45%] text-right">
            {formatDoseAmount(dose, { unitSystem, channelAssignments })}
          </Text>
        </View>
      ))}
    </>
  );
}
