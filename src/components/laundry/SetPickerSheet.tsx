import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { searchSets, type ProgramSet } from '@/domain/programSet';
import { useAction } from '@/hooks/useAction';
import { useSetIndex } from '@/hooks/useProgramSets';
import { useRepositories } from '@/hooks/useRepositories';
import { LinkRow } from '../common/ActionRow';
import { Pill } from '../common/Pill';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { LoadingView, StatusView } from '../common/StatusView';
import { StorageErrorView } from '../common/StorageErrorView';
import { NoMatchingSets } from './NoMatchingSets';

/** A shorter list fits in the sheet and needs no search field. */
const MIN_SEARCHABLE_SET_COUNT = 7;

type SetPickerSheetProps = {
  title: string;
  subtitle: string;
  excludedSetId?: string;
  onSelect: (set: ProgramSet) => void;
  onClose: () => void;
};

export function SetPickerSheet({
  excludedSetId,
  onSelect,
  ...props
}: SetPickerSheetProps): ReactElement {
  const { sets } = useRepositories();
  const index = useSetIndex();
  const readSet = useAction(
    (setId: string) => sets.readSet(setId),
    'This set can’t be read. Choose another.'
  );
  const [query, setQuery] = useState('');
  const entries = (index.data ?? []).filter(entry => entry.id !== excludedSetId);
  const isSearchable = entries.length >= MIN_SEARCHABLE_SET_COUNT;

  return (
    <Sheet {...props} isFullHeight={isSearchable}>
      {isSearchable && (
        <View className="px-4 pt-4">
          <SearchField
            label="Search sets"
            placeholder="Name, site, model"
            query={query}
            onChange={setQuery}
          />
        </View>
      )}
      {index.isPending && <LoadingView />}
      {index.isError && (
        <StorageErrorView title="Your sets can’t be listed" onRetry={index.refetch} />
      )}
      {index.isSuccess && (
        <FlatList
          data={searchSets(entries, query)}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="py-2"
          renderItem={({ item }) => (
            <LinkRow
              icon="albums-outline"
              title={item.name}
              subtitle={item.siteNote}
              maxSubtitleLineCount={1}
              trailing={<Pill label={item.modelCode ?? 'No model'} />}
              onPress={() => readSet(item.id, set => set && onSelect(set))}
            />
          )}
          ListEmptyComponent={
            isSearchable ? (
              <NoMatchingSets />
            ) : (
              <StatusView
                icon="albums-outline"
                title="No set to choose"
                message="Create one on the Sets tab first."
              />
            )
          }
        />
      )}
    </Sheet>
  );
}
