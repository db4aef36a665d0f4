import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { LoadingView } from '@/components/common/StatusView';
import { StorageErrorView } from '@/components/common/StorageErrorView';
import { BrandMark } from '@/components/laundry/BrandMark';
import { Header } from '@/components/layout/Header';
import { Page, PageContent } from '@/components/layout/Page';
import { formatCount } from '@/domain/format/quantities';
import { createProgramSet } from '@/domain/programSet';
import { useAddSet, useSetIndex } from '@/hooks/useProgramSets';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';
import { SetDetailsSheet, type SetDetails } from '../../components/SetDetailsSheet';
import { usePickSetFile } from '../../hooks/usePickSetFile';
import { NoSetsView } from './ui/NoSetsView';
import { SetList } from './ui/SetList';

export function SetsListPage(): ReactElement {
  const navigation = useNavigation();
  const index = useSetIndex();
  const addSet = useAddSet();
  const pickSetFile = usePickSetFile();
  const [isCreateOpen, setIsCreateOpen] = useState(false);
  const openCreateSheet = useCallback(() => setIsCreateOpen(true), []);
  const entries = useValueWhileFocused(index.data) ?? [];

  function handleCreate(details: SetDetails): void {
    const content = { ...details, modelCode: null, channelAssignments: [], programs: [] };
    addSet(createProgramSet(content, 'local'), set => {
      setIsCreateOpen(false);
      navigation.navigate('SetEditor', { setId: set.id });
    });
  }

  return (
    <Page>
      <Header
        title="Washwright"
        subtitle={
          entries.length > 0
            ? formatCount(entries.length, 'program set')
            : 'Works without a network'
        }
        leading={<BrandMark />}
        trailing={
          <IconButton
            variant="header"
            icon="download-outline"
            label="Import a set"
            onPress={pickSetFile}
          />
        }
      />
      {index.isPending && <LoadingView />}
      {index.isError && (
        <PageContent>
          <StorageErrorView title="Your sets can’t be listed" onRetry={index.refetch} />
        </PageContent>
      )}
      {index.isSuccess && entries.length === 0 && (
        <NoSetsView onCreate={openCreateSheet} onImport={pickSetFile} />
      )}
      {entries.length > 0 && <SetList entries={entries} onCreate={openCreateSheet} />}
      {isCreateOpen && (
        <SetDetailsSheet
          title="New program set"
          subtitle="One set for each site or machine"
          submitLabel="Create set"
          initialDetails={{ name: '', siteNote: '' }}
          onSubmit={handleCreate}
          onClose={() => setIsCreateOpen(false)}
        />
      )}
    </Page>
  );
}
