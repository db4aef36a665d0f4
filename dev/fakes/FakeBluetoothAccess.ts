import type { AdapterState, BluetoothAccess } from '@/services/services';
import type { FakeBleManager } from './FakeBleManager';

/** The OS's permission and adapter state. The simulated user accepts each prompt that it opens. */
export class FakeBluetoothAccess implements BluetoothAccess {
  isPermissionGranted = true;
  private readonly manager: FakeBleManager;
  private readonly listeners = new Set<(state: AdapterState) => void>();
  private adapterState: AdapterState = 'poweredOn';

  constructor(manager: FakeBleManager) {
    this.manager = manager;
  }

  getAdapterState(): AdapterState {
    return this.adapterState;
  }

  setAdapterState(state: AdapterState): void {
    this.adapterState = state;
    this.manager.isPoweredOn = state === 'poweredOn';
    if (!this.manager.isPoweredOn) {
      this.manager.peripherals.forEach(peripheral => peripheral.disconnect());
    }
    this.listeners.forEach(listener => listener(state));
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  subscribeToAdapterState(listener: (state: AdapterState) => void): () => void {
    this.listeners.add(listener);
    listener(this.adapterState);
    return () => this.listeners.delete(listener);
  }

  async requestEnable(): Promise<void> {
    this.setAdapterState('poweredOn');
  }

  async openAppSettings(): Promise<void> {
    this.isPermissionGranted = true;
  }

  async openLocationSettings(): Promise<void> {
    this.manager.isLocationOff = false;
  }
}
