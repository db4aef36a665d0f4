import { createStore, type StoreApi } from 'zustand';
import { getErrorCode, type ControllerErrorCode } from '@/controller/controllerError';
import type { Directory } from '@/controller/controllerLink';
import type { TransferProgress } from '@/controller/procedures/transferProgress';
import type { WritePlan } from '@/controller/procedures/writePlan';
import { WriteProcedure } from '@/controller/procedures/WriteProcedure';
import type { ProgramSet } from '@/domain/programSet';
import { isConnected, requireMachine, type ConnectionStore } from './connection.store';
import { runLoggedTransfer } from './runLoggedTransfer';
import type { StoreDependencies } from './storeDependencies';
import { getFailureNote, runJob, type JobResult, type TransferJob } from './transferJobs';

export type RunningTransfer = {
  /** "verifying" starts when the commit is sent, and cannot be cancelled. */
  status: 'connecting' | 'transferring' | 'verifying';
  job: TransferJob;
  startTimeMs: number;
};
export type DoneTransfer = {
  status: 'done';
  job: TransferJob;
  result: JobResult;
  durationMs: number;
};
export type FailedTransfer = { status: 'failed'; job: TransferJob; errorCode: ControllerErrorCode };
type Transfer = { status: 'idle' } | RunningTransfer | DoneTransfer | FailedTransfer;

/** The contents of a controller that this app last backed up or wrote. */
type KnownContents = { directory: Directory; backupSet: ProgramSet | null };

export type TransferState = {
  transfer: Transfer;
  /** Separate from `transfer`, so that a tick re-renders only the progress view. Kept on failure. */
  progress: TransferProgress | null;
  /** True if the controller lost the staged programs and they were sent again. */
  isResent: boolean;
  /** By device id, since the app started. */
  knownContents: Partial<Record<string, KnownContents>>;
  startWrite: (set: ProgramSet, plan: WritePlan) => Promise<void>;
  /** Pass the job of a failed transfer to resume it. */
  startJob: (job: TransferJob) => Promise<void>;
  cancelTransfer: () => void;
};

export type TransferStore = StoreApi<TransferState>;

export function isTransferRunning(transfer: Transfer): transfer is RunningTransfer {
  return ['connecting', 'transferring', 'verifying'].includes(transfer.status);
}

export function createTransferStore(
  dependencies: StoreDependencies,
  connectionStore: ConnectionStore
): TransferStore {
  let abortController = new AbortController();

  return createStore<TransferState>((set, get) => {
    async function runAttempt(job: TransferJob, startTimeMs: number): Promise<JobResult> {
      const connectionState = connectionStore.getState();
      // A write needs no fresh directory, because its commit carries the reviewed revision.
      const isUpToDate = job.type === 'write' && isConnected(connectionState.connection);
      const machine = isUpToDate
        ? requireMachine(connectionState)
        : await connectionState.refreshMachine();

      function handleProgress(progress: TransferProgress): void {
        const status = ['commit', 'verify'].includes(progress.step) ? 'verifying' : 'transferring';
        set(
          get().transfer.status === status
            ? { progress }
            : { progress, transfer: { status, job, startTimeMs } }
        );
      }
      const options = {
        signal: abortController.signal,
        onProgress: handleProgress,
        onResend: () => set({ isResent: true }),
      };
      const result = await runJob(job, { dependencies, machine, options });

      const { directory } = result;
      connectionStore.setState({ machine: { ...machine, directory } });
      if (job.type !== 'read') {
        const contents = { directory, backupSet: job.type === 'backup' ? result.set : null };
        set({ knownContents: { ...get().knownContents, [machine.adapter.deviceId]: contents } });
      }
      return result;
    }

    return {
      transfer: { status: 'idle' },
      progress: null,
      isResent: false,
      knownContents: {},

      startWrite: (programSet, plan) => {
        const procedure = new WriteProcedure(dependencies.services.controllerLink, plan);
        return get().startJob({ type: 'write', set: programSet, plan, procedure });
      },

      startJob: async job => {
        const { transfer, progress } = get();
        if (isTransferRunning(transfer)) {
          return;
        }
        const isRetry = transfer.status === 'failed' && transfer.job === job;
        const startTimeMs = Date.now();
        abortController = new AbortController();
        set({
          transfer: { status: 'connecting', job, startTimeMs },
          progress: isRetry ? progress : null,
          isResent: false,
        });
        try {
          const result = await runLoggedTransfer(dependencies, {
            direction: job.type === 'write' ? 'write' : 'read',
            adapter: requireMachine(connectionStore.getState()).adapter,
            set: job.set,
            runTransfer: () => runAttempt(job, startTimeMs),
            getFailureNote: () => getFailureNote(job),
            getResultFields: ({ set: { id, name }, programCount }) => ({
              setId: id,
              setName: name,
              programCount,
            }),
          });
          set({ transfer: { status: 'done', job, result, durationMs: Date.now() - startTimeMs } });
        } catch (error) {
          set({ transfer: { status: 'failed', job, errorCode: getErrorCode(error) } });
        }
      },

      cancelTransfer: () => {
        abortController.abort();
        connectionStore.getState().cancelConnecting();
      },
    };
  });
}
