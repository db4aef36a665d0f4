import { useMemo, type ReactElement } from 'react';
import type { ProgramSet } from '@/domain/programSet';
import { useProgramSet } from '@/hooks/useProgramSets';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';
import { LoadingView, StatusView } from '../common/StatusView';
import { StorageErrorView } from '../common/StorageErrorView';
import { Header } from '../layout/Header';
import { Page, PageContent } from '../layout/Page';

type SetLoaderProps = { setId: string; children: (set: ProgramSet) => ReactElement };

/** Renders a page once its set has loaded, and the loading and error pages until then. */
export function SetLoader({ setId, children }: SetLoaderProps): ReactElement {
  const query = useProgramSet(setId);
  const set = useValueWhileFocused(query.data);
  const page = useMemo(() => set && children(set), [children, set]);

  if (page) {
    return page;
  }
  return (
    <Page>
      <Header title="Program set" />
      <PageContent>
        {query.isPending && <LoadingView />}
        {query.isError && (
          <StorageErrorView title="This set can’t be read" onRetry={query.refetch} />
        )}
        {query.isSuccess && (
          <StatusView
            icon="trash-outline"
            tone="neutral"
            title="This set was deleted"
            message="Go back and choose another."
          />
        )}
      </PageContent>
    </Page>
  );
}
