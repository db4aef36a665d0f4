import { haveEqualContent, type ProgramSet } from '@/domain/programSet';
import { useAction, type Action } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';

/** Reuses an identical copy, so that a row of washers of one model leaves one copy, not one each. */
export function useSaveModelCopy(): Action<ProgramSet, ProgramSet> {
  const { sets } = useRepositories();
  return useAction(async copy => {
    const sameNameEntry = (await sets.readIndex()).find(entry => entry.name === copy.name);
    // An unreadable set of that name is left alone, and the copy is saved beside it.
    const existingSet = sameNameEntry && (await sets.readSet(sameNameEntry.id).catch(() => null));
    return existingSet && haveEqualContent(existingSet, copy) ? existingSet : sets.addSet(copy);
  });
}
