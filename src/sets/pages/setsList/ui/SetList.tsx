import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { Button } from '@/components/common/Button';
import { SearchField } from '@/components/common/SearchField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { NoMatchingSets } from '@/components/laundry/NoMatchingSets';
import { PAGE_SCROLL_PROPS } from '@/components/layout/Page';
import { searchSets } from '@/domain/programSet';
import type { SetIndexEntry } from '@/storage/setIndex';
import { DraftNotices } from '../../../components/DraftNotices';
import { SetRow } from './SetRow';

type SetListProps = { entries: SetIndexEntry[]; onCreate: () => void };

export const SetList = memo(({ entries, onCreate }: SetListProps): ReactElement => {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchSets(entries, deferredQuery), [entries, deferredQuery]);

  const header = (
    <View className="gap-3 pb-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label="Search sets"
            placeholder="Name, site, model"
            query={query}
            onChange={setQuery}
          />
        </View>
        <Button size="small" icon="add" label="Create" onPress={onCreate} />
      </View>
      <DraftNotices sets={entries} />
      <SectionTitle
        title="Program sets"
        detail={deferredQuery ? `${results.length} found` : 'Latest first'}
      />
    </View>
  );
  return (
    <FlatList
      {...PAGE_SCROLL_PROPS}
      data={results}
      renderItem={renderSetRow}
      initialNumToRender={5}
      windowSize={3}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatchingSets}
    />
  );
});

function renderSetRow({ item }: ListRenderItemInfo<SetIndexEntry>): ReactElement {
  return <SetRow {...item} />;
}
