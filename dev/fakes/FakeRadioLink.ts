import { splitBytes } from '@/controller/protocol/bytes';
import { getMaxPacketLength, type LinkProfile } from './linkProfiles';

type PacketReceivers = {
  deliverToController: (packet: Uint8Array) => void;
  deliverToPhone: (packet: Uint8Array) => void;
};

type BlockedWrite = { resolve: () => void; reject: (error: Error) => void };

/**
 * Carries packets in connection events, a fixed number each way per event. A response leaves no
 * earlier than the event after its request arrived.
 */
export class FakeRadioLink {
  private readonly profile: LinkProfile;
  private readonly receivers: PacketReceivers;
  private readonly uplinkQueue: Uint8Array[] = [];
  private readonly downlinkQueue: { packet: Uint8Array; isLastOfFrame: boolean }[] = [];
  private blockedWrite: BlockedWrite | null = null;
  private eventTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(profile: LinkProfile, receivers: PacketReceivers) {
    this.profile = profile;
    this.receivers = receivers;
  }

  /** Resolves when the phone's buffer, which holds one event's packets, has accepted the packet. */
  async writePacket(packet: Uint8Array): Promise<void> {
    if (packet.length > getMaxPacketLength(this.profile)) {
      throw new Error(`Packet length=${packet.length} does not fit mtu=${this.profile.mtu}`);
    }
    if (this.blockedWrite) {
      // iOS drops a packet that is written while another write waits for the buffer.
      return;
    }
    this.uplinkQueue.push(packet);
    this.scheduleEvent();
    if (this.uplinkQueue.length > this.profile.packetsPerEvent) {
      await new Promise<void>((resolve, reject) => {
        this.blockedWrite = { resolve, reject };
      });
    }
  }

  notifyFrame(frame: Uint8Array): void {
    const packets = splitBytes(frame, getMaxPacketLength(this.profile));
    this.downlinkQueue.push(
      ...packets.map(packet => ({ packet, isLastOfFrame: packet === packets.at(-1) }))
    );
    this.scheduleEvent();
  }

  getUnsentFrameCount(): number {
    return this.downlinkQueue.filter(entry => entry.isLastOfFrame).length;
  }

  deliverNotifications(maxPacketCount: number): void {
    for (const { packet } of this.downlinkQueue.splice(0, maxPacketCount)) {
      this.receivers.deliverToPhone(packet);
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.eventTimer);
  }

  rejectBlockedWrite(error: Error): void {
    this.blockedWrite?.reject(error);
  }

  private scheduleEvent(): void {
    const hasQueuedPackets = this.uplinkQueue.length + this.downlinkQueue.length > 0;
    if (hasQueuedPackets && !this.isClosed) {
      this.eventTimer ??= setTimeout(() => this.runConnectionEvent(), this.profile.intervalMs);
    }
  }

  private runConnectionEvent(): void {
    this.eventTimer = undefined;
    this.deliverNotifications(this.profile.packetsPerEvent);
    for (const packet of this.uplinkQueue.splice(0, this.profile.packetsPerEvent)) {
      this.receivers.deliverToController(packet);
      if (this.isClosed) {
        return;
      }
    }
    this.blockedWrite?.resolve();
    this.blockedWrite = null;
    this.scheduleEvent();
  }
}
