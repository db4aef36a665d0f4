import { useState, type ReactElement } from 'react';
import type { MachineModel } from '@/domain/machineModels';
import { affectsPrograms, changeSetModel, previewModelChange } from '@/domain/modelChange';
import type { ProgramSet } from '@/domain/programSet';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { Button } from '../common/Button';
import { Sheet, SheetContent } from '../common/Sheet';
import { ModelChangeDetails } from './ModelChangeDetails';
import { ModelPickerSheet } from './ModelPickerSheet';

type SetModelSheetProps = {
  set: ProgramSet;
  subtitle?: string;
  onSaved?: (set: ProgramSet) => void;
  onClose: () => void;
};

/** Picks a set's model, and asks for confirmation if the change affects its programs. */
export function SetModelSheet({
  set,
  subtitle,
  onSaved,
  onClose,
}: SetModelSheetProps): ReactElement {
  const updateSet = useUpdateSet(set.id);
  const [pendingModel, setPendingModel] = useState<MachineModel | null>(null);
  const [shouldRaiseSpins, setShouldRaiseSpins] = useState(false);

  function saveModel(model: MachineModel): void {
    updateSet(storedSet => changeSetModel(storedSet, model, { shouldRaiseSpins }), onSaved);
  }

  function handlePick(model: MachineModel): void {
    if (affectsPrograms(previewModelChange(set, model))) {
      setPendingModel(model);
    } else {
      saveModel(model);
    }
  }

  if (!pendingModel) {
    return (
      <ModelPickerSheet
        subtitle={subtitle}
        initialModelCode={set.modelCode}
        onConfirm={handlePick}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`Change to ${pendingModel.code}?`}
      subtitle="Levels and dosing times stay the same."
      onClose={onClose}
      footer={
        <Button
          label={`Change to ${pendingModel.code}`}
          onPress={() => saveModel(pendingModel)}
          flexGrow={1}
        />
      }>
      <SheetContent>
        <ModelChangeDetails
          preview={previewModelChange(set, pendingModel)}
          model={pendingModel}
          shouldRaiseSpins={shouldRaiseSpins}
          onChangeRaiseSpins={setShouldRaiseSpins}
        />
      </SheetContent>
    </Sheet>
  );
}
