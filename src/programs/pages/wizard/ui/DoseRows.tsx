import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NumberBox, NumberMessage } from '@/components/common/NumberBox';
import { Switch, SwitchRow } from '@/components/common/Switch';
import { Text } from '@/components/common/Text';
import { ChannelBadge } from '@/components/laundry/ChannelBadge';
import { DragHandle, type ReorderableRow } from '@/components/layout/ReorderableList';
import { getChannelName, type ChannelAssignment } from '@/domain/channelAssignment';
import type { DoseStep, Dosing } from '@/domain/dosing';
import { disableChannel, enableChannel, setDoseDuration } from '@/domain/editing/editDosing';
import { formatDoseAmount, formatDoseVolume } from '@/domain/format/describeBath';
import { joinDetails } from '@/domain/format/quantities';
import { RANGES } from '@/domain/limits';
import { COMMON_UNITS } from '@/domain/units';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useIsLargeText } from '@/hooks/useScreenMetrics';
import { useSettings } from '@/hooks/useSettings';

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th', '8th'];

type DoseRowProps = {
  dosing: Dosing;
  channelAssignments: ChannelAssignment[];
  onChange: (dosing: Dosing) => void;
};

/** A channel that is off, or on in parallel mode. */
export function ChannelSwitchRow({
  channel,
  isOn,
  dosing,
  channelAssignments,
  onChange,
}: DoseRowProps & { channel: number; isOn: boolean }): ReactElement {
  const { unitSystem } = useSettings();
  const amount = formatDoseAmount(
    { channel, durationSec: dosing.parallelSec },
    { unitSystem, channelAssignments }
  );
  return (
    <SwitchRow
      leading={<ChannelBadge channel={channel} />}
      title={getChannelName(channelAssignments, channel)}
      subtitle={isOn ? amount : null}
      isOn={isOn}
      onChange={() =>
        onChange(isOn ? disableChannel(dosing, channel) : enableChannel(dosing, channel))
      }
    />
  );
}

export function SeriesDoseRow({
  row,
  dosing,
  channelAssignments,
  onChange,
}: DoseRowProps & { row: ReorderableRow<DoseStep> }): ReactElement {
  const { unitSystem } = useSettings();
  const isLargeText = useIsLargeText();
  const step = row.item;
  const name = getChannelName(channelAssignments, step.channel);
  const input = useNumberInput({
    label: `${name} dosing time`,
    value: step.durationSec,
    range: RANGES.durationSec,
    unit: COMMON_UNITS.seconds,
    onChange: durationSec => onChange(setDoseDuration(dosing, step.channel, durationSec)),
  });

  return (
    <View className="items-end gap-1 py-2 pr-4">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 self-stretch">
        <View className={`grow flex-row items-center ${isLargeText ? 'basis-full' : 'basis-40'}`}>
          <DragHandle label={`Reorder ${name}`} {...row} />
          <ChannelBadge channel={step.channel} />
          <View className="ml-2.5 flex-1">
            <Text variant="title">{name}</Text>
            <Text variant="caption">
              {joinDetails([
                ORDINALS[row.index],
                formatDoseVolume(step, { unitSystem, channelAssignments }),
              ])}
            </Text>
          </View>
        </View>
        <View className="flex-row items-center gap-2">
          <NumberBox input={input} />
          <Switch
            isOn
            label={name}
            onChange={() => onChange(disableChannel(dosing, step.channel))}
          />
        </View>
      </View>
      <NumberMessage input={input} />
    </View>
  );
}
