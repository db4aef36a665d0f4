import { toBase64 } from '@exodus/bytes/base64.js';
import {
  BLE_ERROR_CODES,
  type BleListener,
  type Notification,
} from '@/controller/ble/bleManagerApi';
import type { ControllerSimulator } from '../simulator/ControllerSimulator';
import { FakeBleError } from './FakeBleError';
import { FakeRadioLink } from './FakeRadioLink';
import type { LinkProfile } from './linkProfiles';

export const DEFAULT_CONNECT_DELAY_MS = 300;

type DisconnectSignal = 'writeRejection' | 'monitorError' | 'disconnectEvent';

type PeripheralDefinition = {
  id: string;
  name: string;
  rssi: number;
  controller: ControllerSimulator;
};

/** One Bluetooth adapter as the phone's stack sees it, with the controller behind it. */
export class FakePeripheral {
  readonly id: string;
  readonly name: string;
  readonly controller: ControllerSimulator;
  readonly disconnectListeners = new Set<() => void>();
  rssi: number;
  monitorListener: BleListener<Notification> | null = null;
  isDiscovered = false;
  connectAttemptCount = 0;
  connectDelayMs = DEFAULT_CONNECT_DELAY_MS;
  /** Returns the error with which a connection attempt fails, or null. */
  getConnectError: (attemptCount: number) => FakeBleError | null = () => null;
  /** Makes the read that triggers pairing fail, as when the user declines the prompt. */
  isPairingDeclined = false;
  /** The library reports one disconnect three times, in no fixed order. */
  disconnectSignalOrder: DisconnectSignal[] = ['monitorError', 'writeRejection', 'disconnectEvent'];

  private radioLink: FakeRadioLink | null = null;
  private cancelPendingConnect: (() => void) | null = null;

  constructor(definition: PeripheralDefinition) {
    this.id = definition.id;
    this.name = definition.name;
    this.rssi = definition.rssi;
    this.controller = definition.controller;
  }

  isConnected(): boolean {
    return this.radioLink !== null;
  }

  getRadioLink(): FakeRadioLink {
    if (!this.radioLink) {
      throw new FakeBleError(BLE_ERROR_CODES.deviceNotConnected);
    }
    return this.radioLink;
  }

  async connect(profile: LinkProfile): Promise<void> {
    // Android disconnects a connected device before it connects again.
    this.disconnect();
    this.connectAttemptCount++;
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(resolve, this.connectDelayMs);
      this.cancelPendingConnect = () => {
        clearTimeout(timer);
        reject(new FakeBleError(BLE_ERROR_CODES.operationCancelled));
      };
    });
    const error = this.getConnectError(this.connectAttemptCount);
    if (error) {
      this.emitDisconnectEvent();
      throw error;
    }
    this.openRadioLink(profile);
  }

  disconnect(): void {
    this.cancelPendingConnect?.();
    const { radioLink, monitorListener } = this;
    if (!radioLink) {
      return;
    }
    radioLink.close();
    this.radioLink = null;
    this.monitorListener = null;
    this.isDiscovered = false;
    this.controller.setPort(null);

    const error = new FakeBleError(BLE_ERROR_CODES.deviceDisconnected);
    const signals: Record<DisconnectSignal, () => void> = {
      writeRejection: () => radioLink.rejectBlockedWrite(error),
      monitorError: () => monitorListener?.(error, null),
      disconnectEvent: () => this.emitDisconnectEvent(),
    };
    this.disconnectSignalOrder.forEach(signal => setTimeout(signals[signal], 0));
  }

  private openRadioLink(profile: LinkProfile): void {
    const radioLink = new FakeRadioLink(profile, {
      deliverToController: packet => this.controller.receivePacket(packet),
      deliverToPhone: packet => this.monitorListener?.(null, { value: toBase64(packet) }),
    });
    this.radioLink = radioLink;
    this.controller.setPort({
      sendFrame: frame => radioLink.notifyFrame(frame),
      getUnsentFrameCount: () => radioLink.getUnsentFrameCount(),
      flushFrames: () => radioLink.deliverNotifications(Infinity),
      dropConnection: () => this.disconnect(),
    });
  }

  private emitDisconnectEvent(): void {
    this.disconnectListeners.forEach(listener => listener());
  }
}
