import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ControllerError } from '@/controller/controllerError';
import { findChangedParams, type ControllerParams } from '@/domain/maintenance';
import { useShowError } from '@/hooks/overlay.store';
import { useRepositories } from '@/hooks/useRepositories';
import { useServices } from '@/services/useServices';
import { useConnectionStore } from '../store/machineStores';
import { runLoggedTransfer } from '../store/runLoggedTransfer';
import { useMachine } from './useMachine';

/** Writes the edited parameters and reads them back into the machine's snapshot. */
export function useSaveParams(): UseMutationResult<void, Error, Partial<ControllerParams>> {
  const dependencies = {
    services: useServices(),
    repositories: useRepositories(),
    showError: useShowError(),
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

  return useMutation({
    mutationFn: edits =>
      runLoggedTransfer(dependencies, {
        direction: 'params',
        adapter,
        set: null,
        runTransfer: () => writeAndVerify(edits),
      }),
  });
}
