import { z } from 'zod';
import { MAX_DEVICE_LABEL_LENGTH } from './limits';
import { createNameSchema } from './schemaBuilders';

export const deviceSchema = z.object({
  /** The adapter's MAC address on Android; a UUID specific to the phone on iOS. */
  id: z.string(),
  /** The name that the adapter advertises. */
  name: z.string(),
  /** The user's own name for the machine. */
  label: createNameSchema(MAX_DEVICE_LABEL_LENGTH).nullable(),
  lastModelCode: z.string().nullable(),
  lastSeenAt: z.iso.datetime(),
  /** A set read from this device takes its chemicals from this set. */
  lastWrittenSetId: z.uuid().nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export function getDeviceName(device: Device): string {
  return device.label ?? device.name;
}
