import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { Machine } from '../store/machine';
import { useConnectionStore } from '../store/machineStores';

/** Reads the machine again when the page mounts, and reconnects if necessary. */
export function useMachineRefresh(): UseQueryResult<Machine> {
  const refreshMachine = useConnectionStore(state => state.refreshMachine);
  return useQuery({ queryKey: ['machineRefresh', useId()], queryFn: refreshMachine, gcTime: 0 });
}
