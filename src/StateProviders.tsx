import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createOverlayStore, OverlayStoreContext, type OverlayStore } from '@/hooks/overlay.store';
import { RepositoriesContext } from '@/hooks/useRepositories';
import {
  createMachineStores,
  MachineStoresContext,
  type MachineStores,
} from '@/machines/store/machineStores';
import { reportHistoryFailure } from '@/machines/store/reportHistoryFailure';
import type { StoreDependencies } from '@/machines/store/storeDependencies';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/useServices';
import { createImportStore, ImportStoreContext, type ImportStore } from '@/sets/store/import.store';
import { createRepositories } from '@/storage/repositories';

type AppState = {
  dependencies: StoreDependencies;
  queryClient: QueryClient;
  overlayStore: OverlayStore;
  importStore: ImportStore;
  machineStores: MachineStores;
};

/** Owns all of the app's state. None of it is global, so each mount is a fresh start. */
export function StateProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [{ dependencies, queryClient, overlayStore, importStore, machineStores }] = useState(() =>
    createAppState(services)
  );

  useEffect(() => {
    reportHistoryFailure(dependencies, dependencies.repositories.logs.failInterruptedLogs());
  }, [dependencies]);

  // Android can recreate the Activity and keep the JavaScript runtime, and with it the link.
  useEffect(
    () => () => {
      machineStores.transferStore.getState().cancelTransfer();
      machineStores.connectionStore.getState().disconnectMachine();
    },
    [machineStores]
  );

  return (
    <ServicesContext value={services}>
      <RepositoriesContext value={dependencies.repositories}>
        <QueryClientProvider client={queryClient}>
          <OverlayStoreContext value={overlayStore}>
            <ImportStoreContext value={importStore}>
              <MachineStoresContext value={machineStores}>{children}</MachineStoresContext>
            </ImportStoreContext>
          </OverlayStoreContext>
        </QueryClientProvider>
      </RepositoriesContext>
    </ServicesContext>
  );
}

function createAppState(services: Services): AppState {
  const overlayStore = createOverlayStore();
  const { showError } = overlayStore.getState();
  // Stored data never goes stale, because the repositories put each write into the cache.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  const repositories = createRepositories(services.storage, (key, value) =>
    queryClient.setQueryData([key], value)
  );
  const dependencies = { services, repositories, showError };
  return {
    dependencies,
    queryClient,
    overlayStore,
    importStore: createImportStore(),
    machineStores: createMachineStores(dependencies),
  };
}
