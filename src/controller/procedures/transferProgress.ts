import type { Block } from '../memoryLayout';

export type TransferStep = 'read' | 'send' | 'commit' | 'verify';

export type TransferProgress = {
  step: TransferStep;
  /** The first block of the step that is not confirmed yet; null if no block is being awaited. */
  block: Block | null;
  /** The share of the step that is complete, from 0 to 1. */
  stepFraction: number;
};

export type TransferOptions = {
  /** Aborting rejects the procedure with CANCELLED, unless the commit was already sent. */
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
};

/** A write spends half of its time sending and half reading back. */
export function getOverallFraction({ step, stepFraction }: TransferProgress): number {
  switch (step) {
    case 'read':
      return stepFraction;
    case 'send':
      return stepFraction / 2;
    case 'commit':
    case 'verify':
      return 0.5 + stepFraction / 2;
  }
}
