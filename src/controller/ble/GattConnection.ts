import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { ControllerError } from '../controllerError';
import {
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '../protocol/constants';
import { rejectAfterTimeout } from '../protocol/rejectAfterTimeout';
import { RequestPipeline } from '../protocol/RequestPipeline';
import {
  CONNECTION_PRIORITY_HIGH,
  type BleManagerApi,
  type BleSubscription,
  type Notification,
} from './bleManagerApi';
import { translateBleError } from './translateBleError';

// iOS has no timeout of its own for these operations.
const SETUP_STEP_TIMEOUT_MS = 10_000;
const PAIRING_TIMEOUT_MS = 45_000;

const REQUESTED_MTU = 247;
const ATT_HEADER_LENGTH = 3;
const MAX_ATTRIBUTE_LENGTH = 512;

/** One GATT connection. A closed instance ignores all events and cannot be reopened. */
export class GattConnection {
  readonly pipeline = new RequestPipeline(packet => this.writePacket(packet));

  private readonly manager: BleManagerApi;
  private readonly deviceId: string;
  private readonly subscriptions: BleSubscription[] = [];
  private closeReason: ControllerError | null = null;
  private onLost: (() => void) | null = null;
  private rejectSetupStep: ((error: ControllerError) => void) | null = null;

  constructor(manager: BleManagerApi, deviceId: string) {
    this.manager = manager;
    this.deviceId = deviceId;
  }

  /** Connects, pairs and subscribes. Resolves to the longest packet that the link carries. */
  async open(): Promise<number> {
    const { manager, deviceId } = this;
    await this.runSetupStep('connect', () => this.connectToDevice());
    // Registered only now, because the event also fires after a failed connection attempt.
    this.subscriptions.push(manager.onDeviceDisconnected(deviceId, () => this.handleLoss(null)));

    const mtu = await this.runSetupStep('discover', () => this.discoverServices());
    await this.runSetupStep('pair', () => this.pairWithDevice(), PAIRING_TIMEOUT_MS);
    this.subscriptions.push(
      manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        RESPONSE_CHARACTERISTIC_UUID,
        (error, notification) => this.handleNotification(error, notification)
      )
    );
    return Math.min(mtu - ATT_HEADER_LENGTH, MAX_ATTRIBUTE_LENGTH);
  }

  /** The listener is called at most once, and not for close(). */
  setLossListener(listener: () => void): void {
    this.onLost = listener;
  }

  async close(reason: ControllerError): Promise<void> {
    if (this.closeReason) {
      return;
    }
    this.closeReason = reason;
    this.rejectSetupStep?.(reason);
    this.pipeline.close(reason);
    this.subscriptions.forEach(subscription => subscription.remove());
    // This also cancels a pending connection. It rejects if the device is already disconnected.
    await Promise.allSettled([this.manager.cancelDeviceConnection(this.deviceId)]);
  }

  /** One disconnect arrives as a write rejection, a monitor error and an event, in any order. */
  handleLoss(error: unknown): void {
    if (!this.closeReason) {
      this.close(translateBleError(error, 'DISCONNECTED'));
      this.onLost?.();
    }
  }

  private async connectToDevice(): Promise<void> {
    await this.manager.connectToDevice(this.deviceId);
    if (this.closeReason) {
      // The attempt succeeded after it had timed out or been cancelled.
      await this.manager.cancelDeviceConnection(this.deviceId);
    }
  }

  /** Resolves to the MTU. The link works, more slowly, if the MTU or priority request is refused. */
  private async discoverServices(): Promise<number> {
    const { manager, deviceId } = this;
    const device = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const [mtuResult] = await Promise.allSettled([
      manager.requestMTUForDevice(deviceId, REQUESTED_MTU),
      manager.requestConnectionPriorityForDevice(deviceId, CONNECTION_PRIORITY_HIGH),
    ]);
    return mtuResult.status === 'fulfilled' ? mtuResult.value.mtu : device.mtu;
  }

  /** Reading an encrypted characteristic makes the OS pair; a write without response does not. */
  private async pairWithDevice(): Promise<void> {
    try {
      await this.manager.readCharacteristicForDevice(
        this.deviceId,
        SERVICE_UUID,
        RESPONSE_CHARACTERISTIC_UUID
      );
    } catch (error) {
      throw translateBleError(error, 'PAIRING_FAILED');
    }
  }

  private async runSetupStep<Value>(
    stepName: string,
    runStep: () => Promise<Value>,
    timeoutMs = SETUP_STEP_TIMEOUT_MS
  ): Promise<Value> {
    if (this.closeReason) {
      throw this.closeReason;
    }
    const result = new Promise<Value>((resolve, reject) => {
      this.rejectSetupStep = reject;
      runStep().then(resolve, reject);
    });
    return rejectAfterTimeout(result, timeoutMs, `${stepName}(deviceId=${this.deviceId})`);
  }

  private async writePacket(packet: Uint8Array): Promise<void> {
    try {
      await this.manager.writeCharacteristicWithoutResponseForDevice(
        this.deviceId,
        SERVICE_UUID,
        REQUEST_CHARACTERISTIC_UUID,
        toBase64(packet)
      );
    } catch (error) {
      this.handleLoss(error);
    }
  }

  private handleNotification(error: Error | null, notification: Notification | null): void {
    if (error) {
      this.handleLoss(error);
    } else if (notification?.value) {
      this.pipeline.receivePacket(fromBase64(notification.value));
    }
  }
}
