import { ControllerError } from '../controllerError';
import type { ControllerLink, SlotEntry } from '../controllerLink';
import { areEntriesEqual, createSlotEntry, listBlocks, type SlotRecord } from '../memoryLayout';
import { concatBytes } from '../protocol/bytes';
import { transferBlocks } from './transferBlocks';
import type { TransferOptions } from './transferProgress';

/** The record last read from each slot. It is used only while it matches the directory's CRC. */
export type RecordCache = Map<number, Uint8Array>;

export type ReadOptions = TransferOptions & { cache: RecordCache };

/** Returns the records of the given directory entries, reading those that the cache lacks. */
export async function readRecords(
  link: ControllerLink,
  entries: SlotEntry[],
  { cache, step = 'read', ...options }: ReadOptions & { step?: 'read' | 'verify' }
): Promise<SlotRecord[]> {
  const getRecord = ({ slot }: SlotEntry): SlotRecord => ({
    slot,
    record: cache.get(slot) ?? new Uint8Array(),
  });
  const isCached = (entry: SlotEntry): boolean =>
    areEntriesEqual(createSlotEntry(getRecord(entry)), entry);
  let chunks: Uint8Array[] = [];

  await transferBlocks({
    ...options,
    step,
    blocks: entries.flatMap(entry =>
      listBlocks(entry.slot, entry.length).map(block => ({ ...block, entry }))
    ),
    isDone: block => isCached(block.entry),
    requestBlock: (block, signal) => link.readBlock(block.blockIndex, signal),
    onResponse: ({ entry, blockNumber, blockCount }, bytes) => {
      chunks.push(bytes);
      if (blockNumber < blockCount) {
        return;
      }
      cache.set(entry.slot, concatBytes(chunks));
      chunks = [];
      if (!isCached(entry)) {
        throw new ControllerError(
          'VERIFICATION_FAILED',
          `Record in slot=${entry.slot} does not match crc=${entry.crc}`
        );
      }
    },
  });
  return entries.map(getRecord);
}
