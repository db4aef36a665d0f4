import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { NumberBadge } from '@/components/common/NumberBadge';
import { Pill, type PillProps } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import type { SlotRecord } from '@/controller/memoryLayout';
import { isSlotWrite, type SlotPlan, type SlotStatus } from '@/controller/procedures/writePlan';
import { decodeProgram } from '@/controller/record/decodeProgram';
import { summarizeIssue } from '@/domain/format/describeIssue';
import { summarizeProgram } from '@/domain/format/describeSet';
import type { MachineModel } from '@/domain/machineModels';
import { listBaths } from '@/domain/program';
import type { ProgramSet } from '@/domain/programSet';
import { validateBaths } from '@/domain/validation/validateProgram';
import { FieldChangeList } from './FieldChangeList';

export const STATUS_PILLS: Record<SlotStatus, PillProps> = {
  modified: { label: 'Changed', tone: 'info' },
  added: { label: 'New', tone: 'success' },
  unchanged: { label: 'Same', tone: 'neutral' },
  skipped: { label: 'Skipped', tone: 'warning' },
  retained: { label: 'Kept', tone: 'neutral' },
  erased: { label: 'Erased', tone: 'danger' },
};

type SlotPlanRowProps = {
  slotPlan: SlotPlan;
  machineRecord: SlotRecord | undefined;
  set: ProgramSet;
  model: MachineModel;
};

export function SlotPlanRow({
  slotPlan,
  machineRecord,
  set,
  model,
}: SlotPlanRowProps): ReactElement {
  const program = 'program' in slotPlan ? slotPlan.program : null;
  const isWritten = isSlotWrite(slotPlan);
  const warnings = isWritten ? validateBaths(listBaths([slotPlan.program]), set) : [];
  const title = program?.name ?? (machineRecord ? decodeProgram(machineRecord, model).name : '');

  return (
    <>
      <ListRow
        leading={<NumberBadge value={slotPlan.slot} variant={isWritten ? 'filled' : 'muted'} />}
        title={title}
        subtitle={program ? summarizeProgram(program, set) : 'Only on the machine'}
        trailing={<Pill {...STATUS_PILLS[slotPlan.status]} />}
      />
      {isWritten && machineRecord && (
        <FieldChangeList
          write={slotPlan}
          machineRecord={machineRecord.record}
          set={set}
          model={model}
        />
      )}
      {warnings.map(warning => (
        <View
          key={`${warning.bathIndex}-${warning.code}`}
          className="-mt-1 flex-row gap-1.5 pb-3 pl-16 pr-4">
          <Icon name="warning" size={16} color="warning" />
          <Text variant="captionStrong" color="warning" className="flex-1">
            {summarizeIssue(warning)}
          </Text>
        </View>
      ))}
    </>
  );
}
