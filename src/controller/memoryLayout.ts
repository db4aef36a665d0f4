import { crc32 } from '@exodus/bytes/crc.js';
import { MAX_RECORD_LENGTH } from '@/domain/limits';
import type { Directory, SlotEntry } from './controllerLink';

export const BLOCK_LENGTH = 128;
export const BLOCKS_PER_SLOT = MAX_RECORD_LENGTH / BLOCK_LENGTH;

export type SlotRecord = { slot: number; record: Uint8Array };

/** One occupied block of a slot. */
export type Block = {
  slot: number;
  /** The block's address in the controller's memory. */
  blockIndex: number;
  /** From 1 to blockCount. */
  blockNumber: number;
  /** The number of blocks that the slot's record occupies. */
  blockCount: number;
};

export function listBlocks(slot: number, recordLength: number): Block[] {
  const blockCount = Math.ceil(recordLength / BLOCK_LENGTH);
  return Array.from({ length: blockCount }, (_, index) => ({
    slot,
    blockIndex: (slot - 1) * BLOCKS_PER_SLOT + index,
    blockNumber: index + 1,
    blockCount,
  }));
}

export function createSlotEntry({ slot, record }: SlotRecord): SlotEntry {
  return { slot, length: record.length, crc: crc32(record) };
}

export function createEmptySlotEntry(slot: number): SlotEntry {
  return { slot, length: 0, crc: 0 };
}

export function getSlotEntry(directory: Directory, slot: number): SlotEntry {
  return directory.entries.find(entry => entry.slot === slot) ?? createEmptySlotEntry(slot);
}

export function areEntriesEqual(a: SlotEntry, b: SlotEntry): boolean {
  return a.slot === b.slot && a.length === b.length && a.crc === b.crc;
}

export function containsEntry(directory: Directory, entry: SlotEntry): boolean {
  return areEntriesEqual(getSlotEntry(directory, entry.slot), entry);
}

export function areDirectoriesEqual(a: Directory, b: Directory): boolean {
  return a.revision === b.revision && haveEqualEntries(a, b);
}

export function haveEqualEntries(a: Directory, b: Directory): boolean {
  return a.entries.length === b.entries.length && a.entries.every(entry => containsEntry(b, entry));
}
