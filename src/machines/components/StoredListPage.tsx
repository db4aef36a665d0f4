import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/common/Button';
import { LoadingView, StatusView, type StatusViewProps } from '@/components/common/StatusView';
import { StorageErrorView } from '@/components/common/StorageErrorView';
import { BrandMark } from '@/components/laundry/BrandMark';
import { Header } from '@/components/layout/Header';
import { Page, PAGE_SCROLL_PROPS, PageContent } from '@/components/layout/Page';
import { useAction } from '@/hooks/useAction';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { StoredValue } from '@/storage/StoredValue';

type StoredListPageProps<Item> = {
  title: string;
  subtitle: string;
  repository: StoredValue<Item[]>;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  emptyState: StatusViewProps;
  errorTitle: string;
};

/** A tab that lists what visits to machines have stored. */
export function StoredListPage<Item extends { id: string }>({
  title,
  subtitle,
  repository,
  renderItem,
  emptyState,
  errorTitle,
}: StoredListPageProps<Item>): ReactElement {
  const navigation = useNavigation();
  const list = useStoredValue(repository);
  const clearList = useAction(() => repository.replaceValue([]));

  return (
    <Page>
      <Header title={title} subtitle={subtitle} leading={<BrandMark />} />
      {list.isPending && <LoadingView />}
      {list.isError && (
        <PageContent>
          <StorageErrorView title={errorTitle} onRetry={list.refetch} onClear={clearList} />
        </PageContent>
      )}
      {list.isSuccess && (
        <FlatList
          {...PAGE_SCROLL_PROPS}
          data={list.data}
          renderItem={({ item, index }) => renderItem(item, index, list.data)}
          windowSize={5}
          ListEmptyComponent={
            <StatusView {...emptyState}>
              <Button
                icon="bluetooth"
                label="Connect to machine"
                onPress={() => navigation.navigate('Connect', {})}
              />
            </StatusView>
          }
        />
      )}
    </Page>
  );
}
