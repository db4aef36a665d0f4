import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { ActionSheet } from '@/components/common/ActionSheet';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SetPickerSheet } from '@/components/laundry/SetPickerSheet';
import { formatCount } from '@/domain/format/quantities';
import type { ProgramSet } from '@/domain/programSet';
import { useMachine, useMachineName } from '../../../hooks/useMachine';
import { useTransferStore } from '../../../store/machineStores';

export function ReadMemorySheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const { directory, model } = useMachine();
  const machineName = useMachineName();
  const startJob = useTransferStore(state => state.startJob);
  const [isPickingSet, setIsPickingSet] = useState(false);
  const [targetSet, setTargetSet] = useState<ProgramSet | null>(null);
  const machinePrograms = formatCount(directory.entries.length, 'program');
  const disabledReason = directory.entries.length === 0 ? 'There is nothing to read' : null;

  function startRead(set: ProgramSet | null): void {
    onClose();
    startJob({ type: 'read', set });
    navigation.navigate('Transfer');
  }

  if (targetSet) {
    const modelChange =
      targetSet.modelCode === model?.code ? '' : ` Its model becomes ${model?.code}.`;
    return (
      <ConfirmDialog
        icon="swap-horizontal-outline"
        title={`Overwrite “${targetSet.name}”?`}
        message={`The machine’s ${machinePrograms} will replace the set’s ${formatCount(
          targetSet.programs.length,
          'program'
        )} for good.${modelChange} It keeps its name, site note and chemicals.`}
        confirmLabel="Overwrite"
        onConfirm={() => startRead(targetSet)}
        onCancel={() => setTargetSet(null)}
      />
    );
  }
  if (isPickingSet) {
    return (
      <SetPickerSheet
        title="Overwrite a set"
        subtitle="The machine’s programs replace the set’s."
        onSelect={setTargetSet}
        onClose={onClose}
      />
    );
  }
  return (
    <ActionSheet
      title="Read memory"
      subtitle={`${machineName} holds ${machinePrograms}.`}
      onClose={onClose}>
      <ActionRow
        icon="add"
        title="Into a new set"
        subtitle="To keep as a backup, or to edit"
        disabledReason={disabledReason}
        onPress={() => startRead(null)}
      />
      <ActionRow
        icon="swap-horizontal-outline"
        title="Over an existing set"
        subtitle="Replaces that set’s programs"
        disabledReason={disabledReason}
        onPress={() => setIsPickingSet(true)}
      />
    </ActionSheet>
  );
}
