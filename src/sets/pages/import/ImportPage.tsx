import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { BusyView, StatusView } from '@/components/common/StatusView';
import { CloseButton, Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { createProgramSet, type SetContent } from '@/domain/programSet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAddSet } from '@/hooks/useProgramSets';
import type { PageProps } from '@/navigation/routes';
import { useImportStore } from '../../store/import.store';
import { ImportPreview } from './ui/ImportPreview';

const REFUSAL_TITLE = "This file can't be imported";

export function ImportPage({ navigation, route }: PageProps<'Import'>): ReactElement {
  const { uri } = route.params;
  const result = useImportStore(state => state.queue.find(entry => entry.uri === uri)?.result);
  const dequeueFile = useImportStore(state => state.dequeueFile);
  const addSet = useAddSet();
  useEffect(
    () => navigation.addListener('beforeRemove', () => dequeueFile(uri)),
    [navigation, dequeueFile, uri]
  );
  useAnnouncement(result?.isValid === false ? REFUSAL_TITLE : null);

  function importSet(content: SetContent): void {
    addSet(createProgramSet(content, 'imported'), set =>
      navigation.replace('SetEditor', { setId: set.id })
    );
  }

  return (
    <Page>
      <Header
        title="Import"
        subtitle="Program set file"
        leading={<CloseButton onPress={navigation.goBack} />}
      />
      {!result && <BusyView title="Reading the file…" />}
      {result?.isValid === false && (
        <>
          <PageContent>
            <StatusView
              icon="document-outline"
              tone="danger"
              title={REFUSAL_TITLE}
              message={result.reason}>
              <Notice tone="success" message="Nothing changed on this phone." />
            </StatusView>
          </PageContent>
          <BottomBar>
            <Button label="OK" onPress={navigation.goBack} flexGrow={1} />
          </BottomBar>
        </>
      )}
      {result?.isValid && (
        <>
          <ImportPreview {...result} />
          <BottomBar>
            <Button variant="secondary" label="Cancel" onPress={navigation.goBack} flexGrow={1} />
            <Button
              icon="download-outline"
              label="Import as new"
              onPress={() => importSet(result.content)}
              flexGrow={2}
            />
          </BottomBar>
        </>
      )}
    </Page>
  );
}
