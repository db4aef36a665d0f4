import type { ControllerParams, Counters } from '@/domain/maintenance';
import type { ControllerError } from './controllerError';

export type Advertisement = {
  deviceId: string;
  name: string | null;
  /** In dBm; null if the OS has no reading. */
  rssi: number | null;
};

export type ScanListener = {
  onAdvertisement(advertisement: Advertisement): void;
  onError(error: ControllerError): void;
};

/** What the controller reports in the handshake. */
export type ControllerInfo = {
  /** 0 on a replacement controller. */
  modelId: number;
  isRunning: boolean;
  /** True if the machine, not a battery, powers the adapter. */
  isBatteryFree: boolean;
};

/** Identifies the record in a slot. An empty slot has length 0 and crc 0. */
export type SlotEntry = { slot: number; length: number; crc: number };

export type Directory = {
  /** Raised by each commit and each model ID change. */
  revision: number;
  /** The occupied slots, in ascending order. */
  entries: SlotEntry[];
};

export type CommitRequest = {
  /** The revision that the user reviewed. */
  expectedRevision: number;
  /** The slots to replace from the staging area; length 0 erases the slot. */
  entries: SlotEntry[];
};

/** A connection to one controller at a time. Every rejection is a ControllerError. */
export type ControllerLink = {
  /** Returns the function that stops the scan. */
  scan(listener: ScanListener): () => void;
  /**
   * Calls onIdentifying when the handshake starts, and resolves when it has succeeded.
   * disconnect() cancels a pending call.
   */
  connect(deviceId: string, onIdentifying?: () => void): Promise<ControllerInfo>;
  disconnect(): Promise<void>;
  /** Reports a lost connection, but not disconnect(). Returns the unsubscribe function. */
  subscribeToConnectionLoss(listener: () => void): () => void;

  readInfo(): Promise<ControllerInfo>;
  readModelId(): Promise<number>;
  writeModelId(modelId: number): Promise<void>;

  readDirectory(): Promise<Directory>;
  /**
   * Block requests may overlap: the link queues them and sends as many as the controller allows.
   * An aborted signal rejects a request that is still queued with CANCELLED.
   */
  readBlock(blockIndex: number, signal?: AbortSignal): Promise<Uint8Array>;
  /** Stages a block; resolves on acknowledgement. Programs change only in commitWrite(). */
  writeBlock(blockIndex: number, bytes: Uint8Array, signal?: AbortSignal): Promise<void>;
  commitWrite(request: CommitRequest): Promise<void>;

  readCounters(): Promise<Counters>;
  readParams(): Promise<ControllerParams>;
  writeParams(params: ControllerParams): Promise<void>;
};
