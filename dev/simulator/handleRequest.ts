import { containsEntry } from '@/controller/memoryLayout';
import { ByteReader, encodeUint16, encodeUint32 } from '@/controller/protocol/bytes';
import { STATUS_CODES, type RequestName } from '@/controller/protocol/constants';
import {
  decodeDirectory,
  decodeParams,
  encodeDirectory,
  encodeParams,
  HANDSHAKE_PAYLOAD,
} from '@/controller/protocol/payloads';
import { COUNTER_NAMES, type ControllerParams, type Counters } from '@/domain/maintenance';
import type { ControllerMemory } from './ControllerMemory';

export type ControllerState = {
  modelId: number;
  counters: Counters;
  params: ControllerParams;
  isRunning: boolean;
  isBatteryFree: boolean;
  maxPacketLength: number;
  maxRequestsInFlight: number;
  /** False for a device that answers the handshake with another protocol's magic. */
  isCompatible: boolean;
  /** True for a faulty controller that acknowledges changes without applying them. */
  isDiscardingWrites: boolean;
};

type Controller = { state: ControllerState; memory: ControllerMemory };

const FOREIGN_HANDSHAKE_PAYLOAD = [0x41, 0x43, 0x4d, 0x45, 9];

/** Executes one request. Returns the payload of the response, which starts with its status. */
export function handleRequest(
  controller: Controller,
  name: RequestName,
  payload: Uint8Array
): number[] {
  const { state, memory } = controller;
  const reader = new ByteReader(payload);
  switch (name) {
    case 'handshake':
      return [STATUS_CODES.ok, ...encodeHandshake(state)];
    case 'readDirectory':
      return [STATUS_CODES.ok, ...encodeDirectory(memory.getDirectory())];
    case 'readBlock':
      return [STATUS_CODES.ok, ...memory.readBlock(reader.readUint16())];
    case 'readCounters':
      return [
        STATUS_CODES.ok,
        ...COUNTER_NAMES.flatMap(counter => encodeUint32(state.counters[counter])),
      ];
    case 'readParams':
      return [STATUS_CODES.ok, ...encodeParams(state.params)];
    case 'writeBlock':
      return applyChange(state, () =>
        memory.stageBlock(reader.readUint16(), reader.readRemainingBytes())
      );
    case 'writeParams':
      return applyChange(state, () => {
        state.params = decodeParams(reader);
      });
    case 'writeModelId':
      return applyChange(state, () => storeModelId(controller, reader.readUint16()));
    case 'commit':
      return handleCommit(controller, reader);
  }
}

function encodeHandshake(state: ControllerState): number[] {
  return [
    ...(state.isCompatible ? HANDSHAKE_PAYLOAD : FOREIGN_HANDSHAKE_PAYLOAD),
    ...encodeUint16(state.modelId),
    Number(state.isRunning),
    Number(state.isBatteryFree),
    ...encodeUint16(state.maxPacketLength),
    state.maxRequestsInFlight,
  ];
}

function storeModelId({ state, memory }: Controller, modelId: number): void {
  if (modelId !== state.modelId) {
    state.modelId = modelId;
    memory.revision++;
  }
}

function handleCommit({ state, memory }: Controller, reader: ByteReader): number[] {
  const { revision, entries } = decodeDirectory(reader);
  const directory = memory.getDirectory();
  const isRepeat =
    directory.revision === revision + 1 && entries.every(entry => containsEntry(directory, entry));
  if (isRepeat) {
    return [STATUS_CODES.ok];
  }
  if (directory.revision !== revision) {
    return [STATUS_CODES.revisionMismatch];
  }
  return applyChange(state, () =>
    memory.commitEntries(entries) ? STATUS_CODES.ok : STATUS_CODES.stagingMismatch
  );
}

/** `changeState` may return a status; the default is ok. */
function applyChange(state: ControllerState, changeState: () => number | void): number[] {
  if (state.isRunning) {
    return [STATUS_CODES.machineRunning];
  }
  const status = state.isDiscardingWrites ? undefined : changeState();
  return [status ?? STATUS_CODES.ok];
}
