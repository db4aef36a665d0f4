import type { Services } from '@/services/services';
import type { Repositories } from '@/storage/repositories';

export type StoreDependencies = {
  services: Services;
  repositories: Repositories;
  showError: (message: string, cause: unknown) => void;
};
