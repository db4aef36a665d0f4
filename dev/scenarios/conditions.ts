import {
  createGatt133Error,
  createStalePairingError,
  type FakeBleError,
} from '../fakes/FakeBleError';
import { DEFAULT_CONNECT_DELAY_MS } from '../fakes/FakePeripheral';
import type { FaultyStorage } from '../fakes/FaultyStorage';
import { LINK_PROFILES, type LinkProfile } from '../fakes/linkProfiles';
import type { Simulation } from '../simulation';

/** The scenarios that stay on until they are switched off, with their labels. */
export const CONDITION_LABELS = {
  'permission-denied': 'Permission denied',
  'bluetooth-off': 'Bluetooth off',
  'bluetooth-unsupported': 'No Bluetooth LE',
  'location-off': 'Location off (Android 11)',
  'no-adapters': 'No adapters in range',
  'slow-connect': 'Slow to connect',
  'connect-fails': 'Connection fails (GATT 133)',
  'pairing-declined': 'Pairing declined',
  'stale-pairing': 'Stale pairing (iOS)',
  'foreign-device': 'Handshake fails',
  'wash-running': 'Wash running',
  'writes-discarded': 'Machines discard writes',
  'slow-link': 'Slow link',
  'fast-link': 'Fast link',
  'storage-full': 'Storage writes fail',
  'storage-unreadable': 'Storage reads fail',
};

export type Condition = keyof typeof CONDITION_LABELS;

export function isCondition(name: string): name is Condition {
  return name in CONDITION_LABELS;
}

export function applyConditions(
  conditions: Set<Condition>,
  { manager, bluetooth }: Simulation,
  storage: FaultyStorage
): void {
  const poweredState = conditions.has('bluetooth-off') ? 'poweredOff' : 'poweredOn';
  bluetooth.setAdapterState(conditions.has('bluetooth-unsupported') ? 'unsupported' : poweredState);
  bluetooth.isPermissionGranted = !conditions.has('permission-denied');
  manager.isLocationOff = conditions.has('location-off');
  manager.areAdaptersInRange = !conditions.has('no-adapters');
  manager.profile = getLinkProfile(conditions);
  storage.shouldFail = call => conditions.has(call.isWrite ? 'storage-full' : 'storage-unreadable');

  for (const peripheral of manager.peripherals) {
    peripheral.connectDelayMs = conditions.has('slow-connect') ? 8000 : DEFAULT_CONNECT_DELAY_MS;
    peripheral.getConnectError = () => getConnectError(conditions);
    peripheral.isPairingDeclined = conditions.has('pairing-declined');
    peripheral.controller.state.isCompatible = !conditions.has('foreign-device');
    peripheral.controller.state.isRunning = conditions.has('wash-running');
    peripheral.controller.state.isDiscardingWrites = conditions.has('writes-discarded');
  }
}

function getLinkProfile(conditions: Set<Condition>): LinkProfile {
  if (conditions.has('slow-link')) {
    return LINK_PROFILES.slow;
  }
  return conditions.has('fast-link') ? LINK_PROFILES.fast : LINK_PROFILES.typical;
}

function getConnectError(conditions: Set<Condition>): FakeBleError | null {
  if (conditions.has('stale-pairing')) {
    return createStalePairingError();
  }
  return conditions.has('connect-fails') ? createGatt133Error() : null;
}
