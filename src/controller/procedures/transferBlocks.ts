import { ControllerError } from '../controllerError';
import type { Block } from '../memoryLayout';
import type { TransferOptions, TransferStep } from './transferProgress';

type BlockTransfer<Item extends Block, Response> = TransferOptions & {
  step: TransferStep;
  blocks: Item[];
  /** Blocks that an earlier attempt transferred. They count as progress and are not requested. */
  isDone?: (block: Item) => boolean;
  requestBlock: (block: Item, signal: AbortSignal) => Promise<Response>;
  /** Called in block order, whatever the order of the responses. */
  onResponse?: (block: Item, response: Response) => void;
};

/** Queues the requests for all blocks at once, which keeps the link's pipeline full. */
export async function transferBlocks<Item extends Block, Response>(
  transfer: BlockTransfer<Item, Response>
): Promise<void> {
  const { step, blocks, signal } = transfer;
  throwIfCancelled(signal);
  const queueAbortController = new AbortController();
  const requests = blocks
    .filter(block => !transfer.isDone?.(block))
    .map(block => ({ block, response: transfer.requestBlock(block, queueAbortController.signal) }));
  // The loop reports the first rejection; this marks the later ones as handled.
  Promise.allSettled(requests.map(request => request.response));

  try {
    let doneCount = blocks.length - requests.length;
    for (const { block, response } of requests) {
      transfer.onProgress?.({ step, block, stepFraction: doneCount / blocks.length });
      const value = await response;
      transfer.onResponse?.(block, value);
      doneCount++;
      throwIfCancelled(signal);
    }
  } finally {
    queueAbortController.abort();
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new ControllerError('CANCELLED', 'Transfer stopped because signal.aborted=true');
  }
}
