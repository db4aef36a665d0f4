import type { Bath } from '@/domain/bath';
import { updateProgram } from '@/domain/editing/editPrograms';
import type { EditableProgram } from '@/domain/program';
import type { ProgramSet } from '@/domain/programSet';
import { useAction, type Action } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';

/** The input is the edit, which is applied to the program's stored baths. */
export function useUpdateBaths(
  program: EditableProgram
): Action<(baths: Bath[]) => Bath[], ProgramSet> {
  const { sets } = useRepositories();
  return useAction(getNewBaths =>
    sets.updateSet(program.setId, set =>
      updateProgram(set, program.id, ({ baths }) => ({ baths: getNewBaths(baths) }))
    )
  );
}
