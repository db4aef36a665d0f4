import { ControllerError } from '../controllerError';

/** Rejects with TIMEOUT unless the promise settles within timeoutMs. */
export async function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  operationName: string
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    const message = `${operationName} timed out after timeoutMs=${timeoutMs}`;
    timer = setTimeout(() => reject(new ControllerError('TIMEOUT', message)), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
