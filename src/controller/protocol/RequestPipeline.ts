import { Mutex, Semaphore } from 'async-mutex';
import { ControllerError, hasErrorCode } from '../controllerError';
import { splitBytes } from './bytes';
import { MIN_PACKET_LENGTH, OPCODES, RESPONSE_OPCODE_OFFSET, type RequestName } from './constants';
import { encodeFrame, FrameParser } from './frame';
import { rejectAfterTimeout } from './rejectAfterTimeout';

// On the slowest supported link (800 bytes/s), a request waits up to 1.4 s behind the other seven.
const REQUEST_TIMEOUT_MS = 3000;
const MAX_REQUESTS_IN_FLIGHT = 8;
const SEQUENCE_COUNT = 256;

export type Request = { name: RequestName; payload?: Uint8Array; signal?: AbortSignal };

type PendingRequest = {
  responseOpcode: number;
  resolve: (payload: Uint8Array) => void;
  reject: (error: unknown) => void;
};

/** Sends overlapping requests over one connection and matches responses by sequence number. */
export class RequestPipeline {
  private readonly writePacket: (packet: Uint8Array) => Promise<void>;
  private readonly parser = new FrameParser();
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private readonly inFlightLimit = new Semaphore(1);
  // iOS can drop packets that are written concurrently.
  private readonly writeMutex = new Mutex();
  private packetLength = MIN_PACKET_LENGTH;
  private lastSequence = 0;
  private closeReason: ControllerError | null = null;

  constructor(writePacket: (packet: Uint8Array) => Promise<void>) {
    this.writePacket = writePacket;
  }

  /** Applies the limits from the handshake. No request may be in flight. */
  setLimits(packetLength: number, maxRequestsInFlight: number): void {
    this.packetLength = packetLength;
    this.inFlightLimit.setValue(Math.min(maxRequestsInFlight, MAX_REQUESTS_IN_FLIGHT));
  }

  /** Resolves to the payload of the response. */
  sendRequest(request: Request): Promise<Uint8Array> {
    return this.inFlightLimit.runExclusive(async () => {
      const sequence = this.allocateSequence();
      try {
        return await this.sendAttempt(request, sequence);
      } catch (error) {
        if (!hasErrorCode(error, 'TIMEOUT')) {
          throw error;
        }
        // The retry keeps the sequence number, so a late response to the first attempt completes it.
        return await this.sendAttempt(request, sequence);
      } finally {
        this.pendingRequests.delete(sequence);
      }
    });
  }

  receivePacket(packet: Uint8Array): void {
    for (const frame of this.parser.parsePacket(packet)) {
      const pendingRequest = this.pendingRequests.get(frame.sequence);
      if (pendingRequest?.responseOpcode === frame.opcode) {
        pendingRequest.resolve(frame.payload);
      }
    }
  }

  /** Rejects every pending, queued and later request. */
  close(reason: ControllerError): void {
    this.closeReason = reason;
    this.pendingRequests.forEach(pendingRequest => pendingRequest.reject(reason));
  }

  private async sendAttempt(
    { name, payload = new Uint8Array(), signal }: Request,
    sequence: number
  ): Promise<Uint8Array> {
    const operationName = `${name}(sequence=${sequence})`;
    if (this.closeReason) {
      throw this.closeReason;
    }
    if (signal?.aborted) {
      throw new ControllerError('CANCELLED', `${operationName} was aborted`);
    }
    const opcode = OPCODES[name];
    const response = new Promise<Uint8Array>((resolve, reject) => {
      const responseOpcode = opcode + RESPONSE_OPCODE_OFFSET;
      this.pendingRequests.set(sequence, { responseOpcode, resolve, reject });
      this.writeFrame(encodeFrame({ sequence, opcode, payload })).catch(reject);
    });
    return rejectAfterTimeout(response, REQUEST_TIMEOUT_MS, operationName);
  }

  private writeFrame(frame: Uint8Array): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      for (const packet of splitBytes(frame, this.packetLength)) {
        if (this.closeReason) {
          return;
        }
        await this.writePacket(packet);
      }
    });
  }

  private allocateSequence(): number {
    do {
      this.lastSequence = (this.lastSequence + 1) % SEQUENCE_COUNT;
    } while (this.pendingRequests.has(this.lastSequence));
    return this.lastSequence;
  }
}
