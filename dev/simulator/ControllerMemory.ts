import type { Directory, SlotEntry } from '@/controller/controllerLink';
import {
  areEntriesEqual,
  BLOCK_LENGTH,
  BLOCKS_PER_SLOT,
  createSlotEntry,
} from '@/controller/memoryLayout';
import { MAX_PROGRAM_COUNT, MAX_RECORD_LENGTH, SLOTS } from '@/domain/limits';

const MEMORY_LENGTH = MAX_PROGRAM_COUNT * MAX_RECORD_LENGTH;

/** A controller's program memory and staging area. It stores bytes and never decodes them. */
export class ControllerMemory {
  revision = 0;
  private readonly programBytes = new Uint8Array(MEMORY_LENGTH);
  private readonly stagingBytes = new Uint8Array(MEMORY_LENGTH);
  private readonly recordLengths = new Map<number, number>();

  getRecord(slot: number): Uint8Array {
    return sliceSlot(this.programBytes, slot, this.recordLengths.get(slot) ?? 0);
  }

  /** Changes a slot directly, as an edit on the machine's keypad does. */
  setRecord(slot: number, record: Uint8Array): void {
    this.storeRecord(slot, record);
    this.revision++;
  }

  getDirectory(): Directory {
    const entries = SLOTS.map(slot => createSlotEntry({ slot, record: this.getRecord(slot) }));
    return { revision: this.revision, entries: entries.filter(entry => entry.length > 0) };
  }

  /** Returns the occupied part of the block. */
  readBlock(blockIndex: number): Uint8Array {
    const offset = (blockIndex % BLOCKS_PER_SLOT) * BLOCK_LENGTH;
    return this.getRecord(getBlockSlot(blockIndex)).subarray(offset, offset + BLOCK_LENGTH);
  }

  stageBlock(blockIndex: number, bytes: Uint8Array): void {
    if (bytes.length === 0 || bytes.length > BLOCK_LENGTH) {
      throw new RangeError(`blockIndex=${blockIndex} has invalid length=${bytes.length}`);
    }
    this.stagingBytes.set(bytes, blockIndex * BLOCK_LENGTH);
  }

  /** Applies all entries, or none and returns false if a staged record fails its CRC. */
  commitEntries(entries: SlotEntry[]): boolean {
    const records = entries.map(({ slot, length }) => ({
      slot,
      record: sliceSlot(this.stagingBytes, slot, length),
    }));
    if (
      !records.every((record, index) => areEntriesEqual(createSlotEntry(record), entries[index]))
    ) {
      return false;
    }
    records.forEach(({ slot, record }) => this.storeRecord(slot, record));
    this.revision++;
    this.clearStaging();
    return true;
  }

  clearStaging(): void {
    this.stagingBytes.fill(0);
  }

  private storeRecord(slot: number, record: Uint8Array): void {
    this.programBytes.set(record, (slot - 1) * MAX_RECORD_LENGTH);
    this.recordLengths.set(slot, record.length);
  }
}

export function getBlockSlot(blockIndex: number): number {
  return Math.floor(blockIndex / BLOCKS_PER_SLOT) + 1;
}

function sliceSlot(bytes: Uint8Array, slot: number, length: number): Uint8Array {
  const offset = (slot - 1) * MAX_RECORD_LENGTH;
  return bytes.slice(offset, offset + length);
}
