import { haveEqualContent, type ProgramSet } from '@/domain/programSet';
import { useAction, type Action } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';

/** Reuses an identical copy, so that a row of washers of one model leaves one copy, not one each. */
export function useSaveModelCopy(): Action<ProgramSet, ProgramSet> {
  const { sets } = useRepositories();
  return useAction(async copy => {
    for (const entry of await sets.readIndex()) {
      // An unreadable set is left alone, and the copy is saved beside it.
      const earlierCopy =
        entry.name.startsWith(copy.name) && (await sets.readSet(entry.id).catch(() => null));
      if (earlierCopy && haveEqualContent(earlierCopy, { ...copy, name: earlierCopy.name })) {
        return earlierCopy;
      }
    }
    return sets.addSet(copy);
  });
}
