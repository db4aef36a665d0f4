import { ControllerError, type ControllerErrorCode } from '../controllerError';
import { ByteReader } from './bytes';
import { STATUS_CODES } from './constants';
import type { Request, RequestPipeline } from './RequestPipeline';

const ERROR_CODES_BY_STATUS: Partial<Record<number, ControllerErrorCode>> = {
  [STATUS_CODES.machineRunning]: 'MACHINE_RUNNING',
  [STATUS_CODES.revisionMismatch]: 'REVISION_MISMATCH',
  [STATUS_CODES.stagingMismatch]: 'STAGING_MISMATCH',
};

/** Sends a request, checks the status of its response, and decodes the rest. */
export async function executeRequest<Value>(
  pipeline: RequestPipeline,
  request: Request,
  decodeResponse: (reader: ByteReader) => Value
): Promise<Value> {
  const payload = await pipeline.sendRequest(request);
  const status = payload[0];
  if (status !== STATUS_CODES.ok) {
    const code = ERROR_CODES_BY_STATUS[status] ?? 'REQUEST_REJECTED';
    throw new ControllerError(code, `${request.name} was refused with status=${status}`);
  }
  try {
    return decodeResponse(new ByteReader(payload.subarray(1)));
  } catch (error) {
    throw new ControllerError('INVALID_RESPONSE', `${request.name} response is invalid: ${error}`);
  }
}
