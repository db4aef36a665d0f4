import type { Device } from '../device';
import { formatRelativeDate } from './dates';

/** "SP-60 · Visited yesterday" */
export function summarizeDevice(device: Device): string {
  return `${device.lastModelCode ?? 'No model'} · Visited ${formatRelativeDate(device.lastSeenAt)}`;
}
