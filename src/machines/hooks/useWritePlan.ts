import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { SlotRecord } from '@/controller/memoryLayout';
import {
  createWritePlan,
  readAffectedRecords,
  type WritePlan,
} from '@/controller/procedures/writePlan';
import type { MachineModel } from '@/domain/machineModels';
import type { ProgramSet } from '@/domain/programSet';
import { useServices } from '@/services/useServices';
import { useMachine } from './useMachine';

type Comparison = { plan: WritePlan; machineRecords: SlotRecord[] };

/** Plans the write and reads the machine's side of each difference. `progressFraction` is the progress. */
export function useWritePlan(
  set: ProgramSet,
  model: MachineModel
): { comparison: UseQueryResult<Comparison>; progressFraction: number } {
  const { controllerLink } = useServices();
  const { directory, recordCache } = useMachine();
  const [progressFraction, setProgressFraction] = useState(0);

  const comparison = useQuery({
    queryKey: ['writePlan', useId(), set.id, set.updatedAt, directory],
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const plan = createWritePlan(set, model, directory);
      const machineRecords = await readAffectedRecords(controllerLink, plan, {
        cache: recordCache,
        signal,
        onProgress: progress => setProgressFraction(progress.stepFraction),
      });
      return { plan, machineRecords };
    },
  });
  return { comparison, progressFraction };
}
