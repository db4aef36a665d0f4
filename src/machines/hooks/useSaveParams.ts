import {
  ControllerError,
  getErrorCode,
  type ControllerErrorCode,
} from '@/controller/controllerError';
import { findChangedParams, type ControllerParams } from '@/domain/maintenance';
import { useShowToast } from '@/hooks/overlay.store';
import { useAction, type Action } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';
import { useServices } from '@/services/useServices';
import { useConnectionStore } from '../store/machineStores';
import { runLoggedTransfer } from '../store/runLoggedTransfer';
import { useMachine } from './useMachine';

export type SaveOutcome = 'saved' | ControllerErrorCode;

/** Writes the edited parameters and reads them back into the machine's snapshot. */
export function useSaveParams(): Action<Partial<ControllerParams>, SaveOutcome> {
  const dependencies = {
    services: useServices(),
    repositories: useRepositories(),
    showError: useShowToast(),
  };
  const refreshMachine = useConnectionStore(state => state.refreshMachine);
  const { adapter } = useMachine();

  async function writeAndVerify(edits: Partial<ControllerParams>): Promise<void> {
    // A write sets all four parameters, so the unedited ones are read again first.
    const params = { ...(await refreshMachine()).snapshot, ...edits };
    await dependencies.services.controllerLink.writeParams(params);
    const mismatchedNames = findChangedParams(params, (await refreshMachine()).snapshot);
    if (mismatchedNames.length > 0) {
      throw new ControllerError(
        'VERIFICATION_FAILED',
        `Read-back differs in params=[${mismatchedNames}]`
      );
    }
  }

  return useAction(edits =>
    runLoggedTransfer(dependencies, {
      direction: 'params',
      adapter,
      set: null,
      runTransfer: () => writeAndVerify(edits),
    }).then((): SaveOutcome => 'saved', getErrorCode)
  );
}
