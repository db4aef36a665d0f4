import { ByteReader } from '@/controller/protocol/bytes';
import { OPCODES, RESPONSE_OPCODE_OFFSET, type RequestName } from '@/controller/protocol/constants';
import { encodeFrame, FrameParser, type Frame } from '@/controller/protocol/frame';
import { ControllerMemory, getBlockSlot } from './ControllerMemory';
import { handleRequest, type ControllerState } from './handleRequest';

export type ReceivedRequest = {
  /** The position in ControllerSimulator.requests. */
  requestIndex: number;
  name: RequestName;
  /** The slot of a block request; otherwise null. */
  slot: number | null;
};

export type FaultType =
  | 'disconnect'
  | 'disconnectBeforeResponse'
  | 'powerLoss'
  | 'corruptRequest'
  | 'corruptResponse'
  | 'dropResponse';

type Fault = {
  type: FaultType;
  matchesRequest: (request: ReceivedRequest) => boolean;
  isPersistent: boolean;
};

/** The simulator's end of a connection. */
type SimulatorPort = {
  sendFrame(bytes: Uint8Array): void;
  getUnsentFrameCount(): number;
  flushFrames(): void;
  dropConnection(): void;
};

const DEFAULT_STATE: ControllerState = {
  modelId: 0,
  counters: { programsRun: 0, workingHours: 0, sinceService: 0 },
  params: { tempRegMode: 'onOff', hysteresisC: 3, serviceInterval: 0, language: 'EN' },
  isRunning: false,
  isBatteryFree: true,
  maxPacketLength: 244,
  maxRequestsInFlight: 8,
  isCompatible: true,
  isDiscardingWrites: false,
};

/** The controller's side of docs/protocol.md. It throws if the app violates the protocol. */
export class ControllerSimulator {
  readonly state: ControllerState;
  readonly memory = new ControllerMemory();
  readonly requests: ReceivedRequest[] = [];
  /** Called after each request that the controller executed. */
  onRequest: ((request: ReceivedRequest) => void) | null = null;

  private faults: Fault[] = [];
  private port: SimulatorPort | null = null;
  private parser = new FrameParser();
  private isHandshakeDone = false;

  constructor(state: Partial<ControllerState> = {}) {
    this.state = { ...DEFAULT_STATE, ...state };
  }

  /** The fault fires on the next request that matches; if persistent, on every one. */
  injectFault(
    type: FaultType,
    matchesRequest: Fault['matchesRequest'],
    { isPersistent = false } = {}
  ): void {
    this.faults.push({ type, matchesRequest, isPersistent });
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** Pass null when the connection ends. */
  setPort(port: SimulatorPort | null): void {
    this.port = port;
    this.parser = new FrameParser();
    this.isHandshakeDone = false;
  }

  dropConnection(): void {
    this.port?.dropConnection();
  }

  cutPower(): void {
    this.memory.clearStaging();
    this.dropConnection();
  }

  receivePacket(packet: Uint8Array): void {
    if (packet.length > this.state.maxPacketLength) {
      throw new Error(
        `Packet length=${packet.length} exceeds maxPacketLength=${this.state.maxPacketLength}`
      );
    }
    this.parser.parsePacket(packet).forEach(frame => this.receiveFrame(frame));
  }

  private receiveFrame(frame: Frame): void {
    const request = this.recordRequest(frame);
    this.assertRequestAllowed(request);
    const fault = this.faults.find(candidate => candidate.matchesRequest(request));
    this.faults = this.faults.filter(candidate => candidate !== fault || candidate.isPersistent);

    switch (fault?.type) {
      case 'disconnect':
        // The responses to earlier requests still arrive, so the transfer stops exactly here.
        this.port?.flushFrames();
        return this.dropConnection();
      case 'powerLoss':
        return this.cutPower();
      case 'corruptRequest':
        return this.parser
          .parsePacket(corruptBytes(encodeFrame(frame)))
          .forEach(corruptFrame => this.receiveFrame(corruptFrame));
    }
    const response = this.executeRequest(request, frame);
    switch (fault?.type) {
      case 'disconnectBeforeResponse':
        return this.dropConnection();
      case 'dropResponse':
        return;
      case 'corruptResponse':
        return this.port?.sendFrame(corruptBytes(response));
      default:
        return this.port?.sendFrame(response);
    }
  }

  private recordRequest({ opcode, payload }: Frame): ReceivedRequest {
    const name = (Object.keys(OPCODES) as RequestName[]).find(key => OPCODES[key] === opcode);
    if (!name) {
      throw new Error(`Unknown opcode=${opcode}`);
    }
    const isBlockRequest = name === 'readBlock' || name === 'writeBlock';
    const slot = isBlockRequest ? getBlockSlot(new ByteReader(payload).readUint16()) : null;
    const request = { requestIndex: this.requests.length, name, slot };
    this.requests.push(request);
    return request;
  }

  private assertRequestAllowed({ name }: ReceivedRequest): void {
    if (name !== 'handshake' && !this.isHandshakeDone) {
      throw new Error(`Received ${name} before a successful handshake`);
    }
    if (this.port && this.port.getUnsentFrameCount() >= this.state.maxRequestsInFlight) {
      throw new Error(
        `Received ${name} beyond maxRequestsInFlight=${this.state.maxRequestsInFlight}`
      );
    }
  }

  private executeRequest(
    request: ReceivedRequest,
    { sequence, opcode, payload }: Frame
  ): Uint8Array {
    const responsePayload = Uint8Array.from(handleRequest(this, request.name, payload));
    this.isHandshakeDone ||= request.name === 'handshake' && this.state.isCompatible;
    this.onRequest?.(request);
    return encodeFrame({
      sequence,
      opcode: opcode + RESPONSE_OPCODE_OFFSET,
      payload: responsePayload,
    });
  }
}

function corruptBytes(bytes: Uint8Array): Uint8Array {
  const middleIndex = Math.floor(bytes.length / 2);
  return bytes.map((byte, index) => (index === middleIndex ? byte + 1 : byte));
}
