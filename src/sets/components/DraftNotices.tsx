import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import type { WizardDraft } from '@/domain/wizardDraft';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';
import { useStoredValue } from '@/hooks/useStoredValue';

/** Offers to resume the wizard drafts of the given sets. */
export function DraftNotices({
  sets,
}: {
  sets: { id: string; name: string }[];
}): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const repository = useRepositories().drafts;
  const drafts = useStoredValue(repository);
  const clearDrafts = useAction(() => repository.replaceValue([]));

  function resumeDraft(draft: WizardDraft): void {
    navigation.navigate('SetEditor', { setId: draft.setId });
    navigation.navigate('Wizard', { draft, isUnsaved: true });
  }

  if (drafts.isError) {
    return (
      <Notice
        tone="danger"
        title="Unfinished programs can’t be read."
        message="Saved sets are not affected. Tap to discard the unfinished work."
        onPress={() => clearDrafts()}
      />
    );
  }
  // The open wizard saves its draft continuously; the page beneath it must not offer that draft.
  if (!isFocused) {
    return null;
  }
  return (
    <>
      {drafts.data?.map(draft => {
        const set = sets.find(candidate => candidate.id === draft.setId);
        return (
          set && (
            <Notice
              key={draft.id}
              tone="info"
              title={`Continue “${draft.name}”.`}
              message={`You left it unfinished at bath ${draft.bathIndex + 1}, in ${set.name}.`}
              onPress={() => resumeDraft(draft)}
            />
          )
        );
      })}
    </>
  );
}
