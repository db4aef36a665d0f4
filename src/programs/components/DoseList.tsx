import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { ChannelBadge } from '@/components/laundry/ChannelBadge';
import type { ChannelAssignment } from '@/domain/channelAssignment';
import { getDoseIntervals, type Dosing } from '@/domain/dosing';
import { summarizeDose } from '@/domain/format/describeBath';
import { useSettings } from '@/hooks/useSettings';

type DoseListProps = { dosing: Dosing; channelAssignments: ChannelAssignment[] };

/** One line per dose, in firing order. */
export function DoseList({ dosing, channelAssignments }: DoseListProps): ReactElement {
  const { unitSystem } = useSettings();
  return (
    <>
      {getDoseIntervals(dosing).map(dose => (
        <View key={dose.channel} className="mt-1 flex-row items-center gap-1.5">
          <ChannelBadge size="small" channel={dose.channel} />
          <Text variant="caption" className="flex-1">
            {summarizeDose(dose, { unitSystem, channelAssignments })}
          </Text>
        </View>
      ))}
    </>
  );
}
