import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useServices } from '@/services/useServices';
import { useImportStore } from '@/sets/store/import.store';
import type { StackParamList } from './routes';

/** A file waits while one of these pages is open. */
const BLOCKING_ROUTES = ['Wizard', 'Transfer', 'Import'];

/**
 * Queues the files opened with the app, and opens the Import page for the first one in the queue.
 * Returns the function to call when the navigator is ready and whenever its state changes.
 */
export function useImportNavigation(
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>
): () => void {
  const { files } = useServices();
  const enqueueFile = useImportStore(state => state.enqueueFile);
  const uri = useImportStore(state => state.queue.at(0)?.uri);

  const openNextImport = useCallback(() => {
    if (
      uri &&
      navigationRef.isReady() &&
      !navigationRef.getRootState()?.routes.some(route => BLOCKING_ROUTES.includes(route.name))
    ) {
      navigationRef.dispatch(StackActions.push('Import', { uri }));
    }
  }, [navigationRef, uri]);

  useEffect(() => files.subscribeToOpenedFiles(enqueueFile), [files, enqueueFile]);
  useEffect(openNextImport, [openNextImport]);
  return openNextImport;
}
