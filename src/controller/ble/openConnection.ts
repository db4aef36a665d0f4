import { ControllerError, hasErrorCode } from '../controllerError';
import type { ControllerInfo } from '../controllerLink';
import { executeRequest } from '../protocol/executeRequest';
import { decodeHandshake, HANDSHAKE_PAYLOAD } from '../protocol/payloads';
import type { BleManagerApi } from './bleManagerApi';
import { GattConnection } from './GattConnection';
import { translateBleError } from './translateBleError';

// On Android a first attempt often fails with GATT status 133, and the next succeeds.
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 600;

type ConnectOptions = {
  manager: BleManagerApi;
  deviceId: string;
  signal: AbortSignal;
  onIdentifying?: () => void;
};

type OpenConnection = { connection: GattConnection; info: ControllerInfo };

/** Opens a GATT connection and completes the handshake on it. */
export async function openConnection(options: ConnectOptions): Promise<OpenConnection> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptConnection(options);
    } catch (error) {
      if (!hasErrorCode(error, 'CONNECTION_FAILED') || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
  }
}

async function attemptConnection({
  manager,
  deviceId,
  signal,
  onIdentifying,
}: ConnectOptions): Promise<OpenConnection> {
  const cancelledError = new ControllerError(
    'CANCELLED',
    `connect(deviceId=${deviceId}) was aborted`
  );
  if (signal.aborted) {
    throw cancelledError;
  }
  const connection = new GattConnection(manager, deviceId);
  signal.addEventListener('abort', () => connection.close(cancelledError));
  try {
    const linkPacketLength = await connection.open();
    onIdentifying?.();
    return { connection, info: await performHandshake(connection, linkPacketLength) };
  } catch (error) {
    const controllerError = translateBleError(error, 'CONNECTION_FAILED');
    await connection.close(controllerError);
    throw controllerError;
  }
}

async function performHandshake(
  { pipeline }: GattConnection,
  linkPacketLength: number
): Promise<ControllerInfo> {
  try {
    const request = { name: 'handshake', payload: HANDSHAKE_PAYLOAD } as const;
    const { maxPacketLength, maxRequestsInFlight, ...info } = await executeRequest(
      pipeline,
      request,
      decodeHandshake
    );
    pipeline.setLimits(Math.min(linkPacketLength, maxPacketLength), maxRequestsInFlight);
    return info;
  } catch (error) {
    if (hasErrorCode(error, 'TIMEOUT', 'INVALID_RESPONSE', 'REQUEST_REJECTED')) {
      throw new ControllerError('HANDSHAKE_FAILED', `Handshake failed: ${error}`);
    }
    throw error;
  }
}
