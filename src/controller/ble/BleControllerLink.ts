import type { ControllerParams, Counters } from '@/domain/maintenance';
import { ControllerError, hasErrorCode } from '../controllerError';
import type {
  CommitRequest,
  ControllerInfo,
  ControllerLink,
  Directory,
  ScanListener,
} from '../controllerLink';
import { encodeUint16, type ByteReader } from '../protocol/bytes';
import { executeRequest } from '../protocol/executeRequest';
import {
  decodeCounters,
  decodeDirectory,
  decodeHandshake,
  decodeParams,
  encodeDirectory,
  encodeParams,
  HANDSHAKE_PAYLOAD,
} from '../protocol/payloads';
import type { Request } from '../protocol/RequestPipeline';
import type { BleManagerApi } from './bleManagerApi';
import type { GattConnection } from './GattConnection';
import { openConnection } from './openConnection';
import { scanForAdapters } from './scanForAdapters';

/** The protocol of docs/protocol.md over Bluetooth Low Energy. */
export class BleControllerLink implements ControllerLink {
  private readonly getManager: () => BleManagerApi;
  private readonly lossListeners = new Set<() => void>();
  private connectAbortController: AbortController | null = null;
  private connection: GattConnection | null = null;

  /** Takes a getter because constructing a BleManager shows the iOS permission prompt. */
  constructor(getManager: () => BleManagerApi) {
    this.getManager = getManager;
  }

  scan(listener: ScanListener): () => void {
    return scanForAdapters(this.getManager(), listener);
  }

  async connect(deviceId: string, onIdentifying?: () => void): Promise<ControllerInfo> {
    const previousDisconnect = this.disconnect();
    this.connectAbortController = new AbortController();
    const { signal } = this.connectAbortController;
    await previousDisconnect;

    const manager = this.getManager();
    const { connection, info } = await openConnection({ manager, deviceId, signal, onIdentifying });
    connection.setLossListener(() => this.lossListeners.forEach(listener => listener()));
    this.connection = connection;
    return info;
  }

  async disconnect(): Promise<void> {
    const closing = this.connection?.close(
      new ControllerError('CANCELLED', 'disconnect() was called')
    );
    this.connection = null;
    this.connectAbortController?.abort();
    await closing;
  }

  subscribeToConnectionLoss(listener: () => void): () => void {
    this.lossListeners.add(listener);
    return () => this.lossListeners.delete(listener);
  }

  readInfo(): Promise<ControllerInfo> {
    return this.sendQuery({ name: 'handshake', payload: HANDSHAKE_PAYLOAD }, decodeHandshake);
  }

  async readModelId(): Promise<number> {
    return (await this.readInfo()).modelId;
  }

  writeModelId(modelId: number): Promise<void> {
    return this.sendCommand({
      name: 'writeModelId',
      payload: Uint8Array.from(encodeUint16(modelId)),
    });
  }

  readDirectory(): Promise<Directory> {
    return this.sendQuery({ name: 'readDirectory' }, decodeDirectory);
  }

  readBlock(blockIndex: number, signal?: AbortSignal): Promise<Uint8Array> {
    const payload = Uint8Array.from(encodeUint16(blockIndex));
    return this.sendQuery({ name: 'readBlock', payload, signal }, reader =>
      reader.readRemainingBytes()
    );
  }

  writeBlock(blockIndex: number, bytes: Uint8Array, signal?: AbortSignal): Promise<void> {
    const payload = Uint8Array.of(...encodeUint16(blockIndex), ...bytes);
    return this.sendCommand({ name: 'writeBlock', payload, signal });
  }

  commitWrite({ expectedRevision, entries }: CommitRequest): Promise<void> {
    const payload = encodeDirectory({ revision: expectedRevision, entries });
    return this.sendCommand({ name: 'commit', payload });
  }

  readCounters(): Promise<Counters> {
    return this.sendQuery({ name: 'readCounters' }, decodeCounters);
  }

  readParams(): Promise<ControllerParams> {
    return this.sendQuery({ name: 'readParams' }, decodeParams);
  }

  writeParams(params: ControllerParams): Promise<void> {
    return this.sendCommand({ name: 'writeParams', payload: encodeParams(params) });
  }

  private sendCommand(request: Request): Promise<void> {
    return this.sendQuery(request, () => undefined);
  }

  private async sendQuery<Value>(
    request: Request,
    decodeResponse: (reader: ByteReader) => Value
  ): Promise<Value> {
    const { connection } = this;
    if (!connection) {
      throw new ControllerError('DISCONNECTED', `${request.name} was called without a connection`);
    }
    try {
      return await executeRequest(connection.pipeline, request, decodeResponse);
    } catch (error) {
      // A stalled write blocks every later request, and only a new connection clears it.
      if (hasErrorCode(error, 'TIMEOUT')) {
        connection.handleLoss(error);
      }
      throw error;
    }
  }
}
