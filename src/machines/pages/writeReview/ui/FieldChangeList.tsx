import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ChangeLine } from '@/components/laundry/ChangeLine';
import type { SlotWrite } from '@/controller/procedures/writePlan';
import { parseRecord } from '@/controller/record/parseRecord';
import type { MachineModel } from '@/domain/machineModels';
import { isEditable } from '@/domain/program';
import { diffPrograms } from '@/domain/programDiff';
import type { ProgramSet } from '@/domain/programSet';
import { useIsNarrowScreen } from '@/hooks/useScreenMetrics';
import { useSettings } from '@/hooks/useSettings';

const COLLAPSED_CHANGE_COUNT = 5;

type FieldChangeListProps = {
  write: SlotWrite;
  machineRecord: Uint8Array;
  set: ProgramSet;
  model: MachineModel;
};

export function FieldChangeList({
  write,
  machineRecord,
  set: { channelAssignments },
  model,
}: FieldChangeListProps): ReactElement {
  const { unitSystem } = useSettings();
  const isNarrowScreen = useIsNarrowScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = useMemo(() => {
    const oldProgram = parseRecord(machineRecord, model);
    const newProgram = parseRecord(write.record, model);
    const enteredBaths = isEditable(write.program) ? write.program.baths : newProgram.baths;
    return diffPrograms(
      { oldProgram, newProgram, enteredBaths },
      { unitSystem, channelAssignments }
    );
  }, [write, machineRecord, model, unitSystem, channelAssignments]);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);

  return (
    <View className={`gap-2 pb-3 pr-4 ${isNarrowScreen ? 'pl-4' : 'pl-16'}`}>
      {visibleChanges.map((change, index) => (
        <ChangeLine key={index} {...change} />
      ))}
      {changes.length === 0 && (
        <Text variant="caption">It differs in data that the app can’t display.</Text>
      )}
      {visibleChanges.length < changes.length && (
        <Button
          variant="secondary"
          size="small"
          label={`Show all ${changes.length} changes`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
