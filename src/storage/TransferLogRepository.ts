import { z } from 'zod';
import { transferLogSchema, type TransferLog } from '@/domain/transferLog';
import { StoredValue, type StorageContext } from './StoredValue';

const MAX_LOG_COUNT = 500;

/** The latest MAX_LOG_COUNT transfers, latest first. */
export class TransferLogRepository extends StoredValue<TransferLog[]> {
  constructor(context: StorageContext) {
    super(context, { key: 'transferLogs', schema: z.array(transferLogSchema), initialValue: [] });
  }

  saveLog(log: TransferLog): Promise<void> {
    return this.updateValue(logs =>
      [log, ...logs.filter(other => other.id !== log.id)].slice(0, MAX_LOG_COUNT)
    );
  }

  /** Call at launch, when a running log can only have been left by a killed process. */
  async failInterruptedLogs(): Promise<void> {
    if ((await this.readValue()).some(isRunning)) {
      await this.updateValue(logs =>
        logs.map(log =>
          isRunning(log)
            ? { ...log, state: 'failed', error: 'The app was closed · Result unknown' }
            : log
        )
      );
    }
  }
}

function isRunning(log: TransferLog): boolean {
  return log.state === 'running';
}
