import { createContext } from 'react';
import { useRequiredContext } from '@/services/useRequiredContext';
import type { Repositories } from '@/storage/repositories';

export const RepositoriesContext = createContext<Repositories | null>(null);

export function useRepositories(): Repositories {
  return useRequiredContext(RepositoriesContext);
}
