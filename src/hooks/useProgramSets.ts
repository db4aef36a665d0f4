import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProgramSet } from '@/domain/programSet';
import { getSetKey, SET_INDEX_KEY, type SetIndexEntry } from '@/storage/setIndex';
import { useAction, type Action } from './useAction';
import { useRepositories } from './useRepositories';

export function useSetIndex(): UseQueryResult<SetIndexEntry[]> {
  const { sets } = useRepositories();
  return useQuery({ queryKey: [SET_INDEX_KEY], queryFn: () => sets.readIndex() });
}

/** The data is null if the set was deleted. */
export function useProgramSet(setId: string): UseQueryResult<ProgramSet | null> {
  const { sets } = useRepositories();
  return useQuery({ queryKey: [getSetKey(setId)], queryFn: () => sets.readSet(setId) });
}

export function useAddSet(): Action<ProgramSet, ProgramSet> {
  const { sets } = useRepositories();
  return useAction(set => sets.addSet(set));
}

/** The input is the edit. It is applied to the stored set, not to a copy that may be out of date. */
export function useUpdateSet(setId: string): Action<(set: ProgramSet) => ProgramSet, ProgramSet> {
  const { sets } = useRepositories();
  return useAction(getNewSet => sets.updateSet(setId, getNewSet));
}
