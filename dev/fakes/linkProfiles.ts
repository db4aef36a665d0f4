export type LinkProfile = {
  intervalMs: number;
  mtu: number;
  /** The packets that one connection event carries in each direction. */
  packetsPerEvent: number;
};

export const LINK_PROFILES = {
  slow: { intervalMs: 50, mtu: 23, packetsPerEvent: 2 },
  typical: { intervalMs: 30, mtu: 23, packetsPerEvent: 4 },
  fast: { intervalMs: 15, mtu: 185, packetsPerEvent: 4 },
} satisfies Record<string, LinkProfile>;

/** The MTU less the 3-byte ATT header; an attribute value is at most 512 bytes. */
export function getMaxPacketLength(profile: LinkProfile): number {
  return Math.min(profile.mtu - 3, 512);
}
