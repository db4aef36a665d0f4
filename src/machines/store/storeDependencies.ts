import type { Services } from '@/services/services';
import type { Repositories } from '@/storage/repositories';

export type StoreDependencies = {
  services: Services;
  repositories: Repositories;
  showError: (message: string) => void;
};

/** For visits, snapshots and logs: a failed write is shown, but never stops work on the machine. */
export async function saveRecord(
  { showError }: StoreDependencies,
  write: Promise<void>
): Promise<void> {
  await write.catch(() => showError('Couldn’t update the history on this phone.'));
}
