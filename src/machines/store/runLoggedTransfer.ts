import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '@/controller/controllerError';
import { joinDetails } from '@/domain/format/quantities';
import type { TransferLog } from '@/domain/transferLog';
import { ERROR_TEXTS } from '../components/errorTexts';
import type { Adapter } from './machine';
import { reportHistoryFailure } from './reportHistoryFailure';
import type { StoreDependencies } from './storeDependencies';

type LoggedTransfer<Result> = {
  direction: TransferLog['direction'];
  adapter: Adapter;
  set: { id: string; name: string } | null;
  runTransfer: () => Promise<Result>;
  /** The fields of the log that only the result can supply. */
  getResultFields?: (result: Result) => Partial<TransferLog>;
  /** What a failure means for the machine, if it may have changed. */
  getFailureNote?: () => string | null;
};

/** Runs a transfer with the screen kept on, logs it, and signals its result with a haptic tap. */
export async function runLoggedTransfer<Result>(
  dependencies: StoreDependencies,
  transfer: LoggedTransfer<Result>
): Promise<Result> {
  const { haptics, keepAwake } = dependencies.services;
  const log: TransferLog = {
    id: createUuid(),
    deviceId: transfer.adapter.deviceId,
    deviceName: transfer.adapter.name,
    setId: transfer.set?.id ?? null,
    setName: transfer.set?.name ?? null,
    direction: transfer.direction,
    state: 'running',
    error: null,
    programCount: 0,
    startedAt: new Date().toISOString(),
    endedAt: null,
  };

  function endLog(fields: Partial<TransferLog>): void {
    const endedLog = { ...log, ...fields, endedAt: new Date().toISOString() };
    reportHistoryFailure(dependencies, dependencies.repositories.logs.saveLog(endedLog));
    haptics.triggerFeedback(endedLog.state === 'done' ? 'success' : 'error');
  }

  keepAwake.setEnabled(true);
  try {
    await reportHistoryFailure(dependencies, dependencies.repositories.logs.saveLog(log));
    const result = await transfer.runTransfer();
    endLog({ state: 'done', ...transfer.getResultFields?.(result) });
    return result;
  } catch (error) {
    console.warn(`Transfer with direction=${transfer.direction} failed`, error);
    const errorCode = getErrorCode(error);
    endLog(
      errorCode === 'CANCELLED'
        ? { state: 'cancelled' }
        : {
            state: 'failed',
            error: joinDetails([ERROR_TEXTS[errorCode].title, transfer.getFailureNote?.()]),
          }
    );
    throw error;
  } finally {
    keepAwake.setEnabled(false);
  }
}
