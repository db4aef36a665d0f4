import { requireMachine } from '../store/connection.store';
import type { Machine } from '../store/machine';
import { useConnectionStore } from '../store/machineStores';
import { useDeviceRecord } from './useDeviceRecord';

/** For the pages that follow a successful connection. */
export function useMachine(): Machine {
  return useConnectionStore(requireMachine);
}

/** The user's label for the machine, or else its adapter's name. */
export function useMachineName(): string {
  const { adapter } = useMachine();
  return useDeviceRecord(adapter.deviceId).device?.label ?? adapter.name;
}
