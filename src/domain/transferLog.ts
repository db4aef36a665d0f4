import { z } from 'zod';

export const transferLogSchema = z.object({
  id: z.uuid(),
  deviceId: z.string(),
  /** Null for direction "params", and for a read that did not complete. */
  setId: z.uuid().nullable(),
  direction: z.enum(['write', 'read', 'params']),
  state: z.enum(['pending', 'running', 'done', 'failed', 'cancelled']),
  /** The reason for a failure, as shown to the user. */
  error: z.string().nullable(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  // The names are copied so that a log stays readable after its set or device is deleted.
  deviceName: z.string(),
  setName: z.string().nullable(),
  programCount: z.int().nonnegative(),
});
export type TransferLog = z.infer<typeof transferLogSchema>;
