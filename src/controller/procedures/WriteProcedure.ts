import { ControllerError, hasErrorCode } from '../controllerError';
import type { ControllerLink, Directory } from '../controllerLink';
import { areDirectoriesEqual, BLOCK_LENGTH, createSlotEntry, listBlocks } from '../memoryLayout';
import { areBytesEqual, splitBytes } from '../protocol/bytes';
import { readRecords } from './readRecords';
import { transferBlocks } from './transferBlocks';
import type { TransferOptions } from './transferProgress';
import { getCommitEntries, getSlotWrites, isPlanApplied, type WritePlan } from './writePlan';

/** Which programs the controller holds, as far as the app can know. */
export type MemoryState = 'old' | 'new' | 'unknown';

export type WriteOptions = TransferOptions & {
  /** Called if the controller lost the programs that an earlier attempt staged. */
  onResend?: () => void;
};

/** Sends, commits and verifies one write plan. After a failure, another attempt resumes it. */
export class WriteProcedure {
  private readonly link: ControllerLink;
  private readonly plan: WritePlan;
  private readonly stagedSlots = new Set<number>();
  private memoryState: MemoryState = 'old';
  private attemptCount = 0;

  constructor(link: ControllerLink, plan: WritePlan) {
    this.link = link;
    this.plan = plan;
  }

  getMemoryState(): MemoryState {
    return this.memoryState;
  }

  /** Resolves to the verified directory. REVISION_MISMATCH means that the plan is out of date. */
  async runAttempt(options: WriteOptions = {}): Promise<Directory> {
    this.attemptCount++;
    if (this.attemptCount > 1) {
      await this.refreshMemoryState();
    }
    if (this.memoryState === 'old') {
      await this.sendAndCommit(options);
    }
    return this.verifyMemory(options);
  }

  private async refreshMemoryState(): Promise<void> {
    const directory = await this.link.readDirectory();
    if (isPlanApplied(this.plan, directory)) {
      this.memoryState = 'new';
    } else if (areDirectoriesEqual(directory, this.plan.directory)) {
      this.memoryState = 'old';
    } else {
      throw new ControllerError(
        'REVISION_MISMATCH',
        `Directory with revision=${directory.revision} differs from the plan's revision=${this.plan.directory.revision}`
      );
    }
  }

  private async sendAndCommit(options: WriteOptions): Promise<void> {
    const isResumed = this.stagedSlots.size > 0;
    try {
      await this.sendRecords(options);
      await this.commitRecords(options);
    } catch (error) {
      if (!isResumed || !hasErrorCode(error, 'STAGING_MISMATCH')) {
        throw error;
      }
      this.stagedSlots.clear();
      options.onResend?.();
      await this.sendAndCommit(options);
    }
  }

  private sendRecords(options: TransferOptions): Promise<void> {
    const blocks = getSlotWrites(this.plan).flatMap(({ slot, record }) => {
      const chunks = splitBytes(record, BLOCK_LENGTH);
      return listBlocks(slot, record.length).map((block, index) => ({
        ...block,
        bytes: chunks[index],
      }));
    });
    return transferBlocks({
      ...options,
      step: 'send',
      blocks,
      isDone: block => this.stagedSlots.has(block.slot),
      requestBlock: (block, signal) => this.link.writeBlock(block.blockIndex, block.bytes, signal),
      onResponse: block => {
        if (block.blockNumber === block.blockCount) {
          this.stagedSlots.add(block.slot);
        }
      },
    });
  }

  private async commitRecords({ onProgress }: TransferOptions): Promise<void> {
    onProgress?.({ step: 'commit', block: null, stepFraction: 0 });
    this.memoryState = 'unknown';
    try {
      const entries = getCommitEntries(this.plan);
      await this.link.commitWrite({ expectedRevision: this.plan.directory.revision, entries });
      this.memoryState = 'new';
    } catch (error) {
      // Only a refusal proves that the commit was not applied.
      if (hasErrorCode(error, 'MACHINE_RUNNING', 'REVISION_MISMATCH', 'STAGING_MISMATCH')) {
        this.memoryState = 'old';
      }
      throw error;
    }
  }

  /** Ignores the abort signal: a write that was committed is always verified. */
  private async verifyMemory({ onProgress }: TransferOptions): Promise<Directory> {
    const writes = getSlotWrites(this.plan);
    try {
      const records = await readRecords(this.link, writes.map(createSlotEntry), {
        step: 'verify',
        cache: new Map(),
        onProgress,
      });
      onProgress?.({ step: 'verify', block: null, stepFraction: 1 });
      const directory = await this.link.readDirectory();
      const doRecordsMatch = writes.every((write, index) =>
        areBytesEqual(write.record, records[index].record)
      );
      if (!doRecordsMatch || !isPlanApplied(this.plan, directory)) {
        throw new ControllerError(
          'VERIFICATION_FAILED',
          `Memory at revision=${directory.revision} differs from the plan`
        );
      }
      return directory;
    } catch (error) {
      if (hasErrorCode(error, 'VERIFICATION_FAILED')) {
        this.memoryState = 'unknown';
      }
      throw error;
    }
  }
}
