import type { TransferLog } from '../transferLog';
import { formatSeconds } from './dates';
import { formatCount } from './quantities';

export const TRANSFER_STATE_LABELS: Record<TransferLog['state'], string> = {
  pending: 'Waiting',
  running: 'Running',
  done: 'Done',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

/** "Wrote Harbor View Hotel". The past tense is used only for a transfer that completed. */
export function formatTransferTitle(log: TransferLog): string {
  const isDone = log.state === 'done';
  switch (log.direction) {
    case 'write':
      return `${isDone ? 'Wrote' : 'Write of'} ${log.setName}`;
    case 'read':
      return isDone ? `Read into ${log.setName}` : 'Memory read';
    case 'params':
      return isDone ? 'Saved parameters' : 'Parameter change';
  }
}

/** The reason for a failure, or the number of programs transferred. */
export function formatTransferOutcome(log: TransferLog): string | null {
  if (log.state === 'done') {
    return log.direction === 'params' ? null : formatCount(log.programCount, 'program');
  }
  return log.error;
}

/** Null if the end of the transfer was not recorded. */
export function formatTransferDuration({ startedAt, endedAt }: TransferLog): string | null {
  return endedAt && formatSeconds(Date.parse(endedAt) - Date.parse(startedAt));
}
