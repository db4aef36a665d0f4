import { MutationCache, QueryClient } from '@tanstack/react-query';
import { SetFullError } from '@/domain/editing/editPrograms';
import { SET_FULL_MESSAGE } from '@/domain/format/labels';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: { errorMessage?: string };
  }
}

const SAVE_FAILED_MESSAGE = 'Couldn’t save. Nothing on this phone changed. Try again.';

/** Every failed mutation is reported through showError, so no caller can overlook one. */
export function createQueryClient(showError: (message: string) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Stored data never goes stale, because each write updates the cache.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) =>
        showError(
          error instanceof SetFullError
            ? SET_FULL_MESSAGE
            : mutation.meta?.errorMessage ?? SAVE_FAILED_MESSAGE
        ),
    }),
  });
}
