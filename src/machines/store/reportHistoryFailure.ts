import type { StoreDependencies } from './storeDependencies';

/** For visits, snapshots and logs: a failed write is shown, but never stops work on the machine. */
export function reportHistoryFailure(
  { showError }: StoreDependencies,
  write: Promise<void>
): Promise<void> {
  return write.catch(error => showError('Couldn’t update the history on this phone.', error));
}
