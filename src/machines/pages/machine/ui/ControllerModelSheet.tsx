import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ModelPickerSheet } from '@/components/laundry/ModelPickerSheet';
import { getErrorCode } from '@/controller/controllerError';
import type { MachineModel } from '@/domain/machineModels';
import { useShowError } from '@/hooks/overlay.store';
import { ERROR_TEXTS } from '../../../components/errorTexts';
import { useDeviceRecord } from '../../../hooks/useDeviceRecord';
import { useMachine } from '../../../hooks/useMachine';
import { hasUnlistedModelId, type Machine } from '../../../store/machine';
import { useConnectionStore } from '../../../store/machineStores';

/** Sets the model of a replacement controller, or corrects it after a warning. */
export function ControllerModelSheet({ onClose }: { onClose: () => void }): ReactElement {
  const machine = useMachine();
  const { device } = useDeviceRecord(machine.adapter.deviceId);
  const chooseModel = useConnectionStore(state => state.chooseModel);
  const showError = useShowError();
  const saveModel = useMutation({
    mutationFn: chooseModel,
    onSuccess: onClose,
    onError: showFailure,
  });
  const [pendingModel, setPendingModel] = useState<MachineModel | null>(null);

  function showFailure(error: unknown): void {
    const { title, advice } = ERROR_TEXTS[getErrorCode(error)];
    showError(`The model is not confirmed. ${title}. ${advice}`, error);
  }

  function confirmModel(model: MachineModel): void {
    setPendingModel(null);
    saveModel.mutate(model);
  }

  function handlePick(model: MachineModel): void {
    if (machine.model && machine.model !== model) {
      setPendingModel(model);
    } else {
      confirmModel(model);
    }
  }

  return (
    <>
      <ModelPickerSheet
        {...getHeading(machine)}
        initialModelCode={machine.model?.code ?? device?.lastModelCode ?? null}
        isSaving={saveModel.isPending}
        onConfirm={handlePick}
        onClose={onClose}
      />
      {pendingModel && (
        <ConfirmDialog
          icon="speedometer-outline"
          title={`Change to ${pendingModel.code}?`}
          message="The programs stored on this machine would then run at other speeds and water levels. Write a set for the new model before it washes again."
          confirmLabel="Change model"
          onConfirm={() => confirmModel(pendingModel)}
          onCancel={() => setPendingModel(null)}
        />
      )}
    </>
  );
}

function getHeading(machine: Machine): { title?: string; subtitle?: string } {
  if (hasUnlistedModelId(machine)) {
    return {
      title: `Unknown model ID ${machine.info.modelId} – choose model`,
      subtitle: 'Your choice stays on this phone. The controller keeps its ID.',
    };
  }
  return machine.model ? {} : { title: 'Replacement controller detected – choose model' };
}
