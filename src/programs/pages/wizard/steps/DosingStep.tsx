import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, RowCard } from '@/components/common/Card';
import { NumberRow } from '@/components/common/NumberRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ReorderableList } from '@/components/layout/ReorderableList';
import { DOSING_MODES, getEnabledSteps, type Dosing } from '@/domain/dosing';
import { moveDoseStep, setDosingMode } from '@/domain/editing/editDosing';
import { DOSING_MODE_LABELS } from '@/domain/format/labels';
import { CHANNELS, RANGES } from '@/domain/limits';
import { COMMON_UNITS } from '@/domain/units';
import { ChannelSwitchRow, SeriesDoseRow } from '../ui/DoseRows';
import { FiringChart } from '../ui/FiringChart';
import type { StepProps } from './stepProps';

export function DosingStep({
  wizard,
  bath: { dosing },
  set,
  issueNotices,
}: StepProps): ReactElement {
  const enabledSteps = getEnabledSteps(dosing);
  const disabledChannels = CHANNELS.filter(channel =>
    enabledSteps.every(step => step.channel !== channel)
  );
  const rowProps = { dosing, channelAssignments: set.channelAssignments, onChange: updateDosing };

  function updateDosing(newDosing: Dosing): void {
    wizard.updateCurrentBath({ dosing: newDosing });
  }

  const header = (
    <>
      <SegmentedControl
        label="Dosing mode"
        values={DOSING_MODES}
        valueLabels={DOSING_MODE_LABELS}
        selectedValue={dosing.mode}
        onChange={mode => updateDosing(setDosingMode(dosing, mode))}
      />
      <FiringChart dosing={dosing} />
      {issueNotices}
      {dosing.mode === 'parallel' && enabledSteps.length > 0 && (
        <RowCard>
          <NumberRow
            label="Dosing time"
            value={dosing.parallelSec}
            range={RANGES.parallelSec}
            unit={COMMON_UNITS.seconds}
            step={5}
            onChange={parallelSec => updateDosing({ ...dosing, parallelSec })}
          />
        </RowCard>
      )}
    </>
  );
  const footer = (
    <View className="gap-3 pt-1">
      <SectionTitle title="Off" />
      <RowCard>
        {disabledChannels.map(channel => (
          <ChannelSwitchRow key={channel} channel={channel} isOn={false} {...rowProps} />
        ))}
      </RowCard>
    </View>
  );
  return (
    <ReorderableList
      items={enabledSteps}
      initialRowCount={3}
      rowGap={8}
      renderRow={row => (
        <Card key={row.item.channel} className="">
          {dosing.mode === 'series' ? (
            <SeriesDoseRow row={row} {...rowProps} />
          ) : (
            <ChannelSwitchRow channel={row.item.channel} isOn {...rowProps} />
          )}
        </Card>
      )}
      onMove={(fromIndex, toIndex) => updateDosing(moveDoseStep(dosing, fromIndex, toIndex))}
      header={header}
      footer={disabledChannels.length > 0 ? footer : undefined}
    />
  );
}
