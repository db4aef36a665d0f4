import type { Bath } from '@/domain/bath';
import { getEnabledChannels } from '@/domain/dosing';
import { calculateBathTimeMin, calculateProgramTotals } from '@/domain/programTotals';

export const BADGE_RADIUS = 8;
const BADGE_PITCH = 2 * BADGE_RADIUS + 2;
const COLUMN_GAP = 2;
/** Wide enough for a dose badge and a temperature label, however short the bath is. */
const MIN_COLUMN_WIDTH = 26;
const TEMPERATURE_TOP = 20;
const TEMPERATURE_HEIGHT = 60;
const LEVEL_HEIGHT = 62;
const MAX_BADGE_ROW_COUNT = 3;

export type TimelineColumn = {
  bath: Bath;
  x: number;
  width: number;
  startMin: number;
  levelHeight: number;
  /** Null for a bath without heating. */
  temperatureY: number | null;
  /** If not all doses fit, the last badge has no channel and counts the rest. */
  badges: { channel: number | null; label: string; x: number; y: number }[];
};

type TimelineLayout = { columns: TimelineColumn[]; baselineY: number };

/** Each column gets the minimum width, plus a share of the rest in proportion to its bath time. */
export function layOutTimeline(baths: Bath[], chartWidth: number): TimelineLayout {
  const { bathTimeMin, peakTempC } = calculateProgramTotals(baths);
  const totalWidth = chartWidth + COLUMN_GAP;
  const minWidth = Math.min(MIN_COLUMN_WIDTH, totalWidth / baths.length);
  const widthPerMin = (totalWidth - minWidth * baths.length) / bathTimeMin;
  const baselineY = (peakTempC > 0 ? TEMPERATURE_TOP + TEMPERATURE_HEIGHT : 0) + LEVEL_HEIGHT;
  const peakLevelPct = Math.max(1, ...baths.map(bath => bath.levelPct));

  const columns = baths.map((bath, index) => {
    const startMin = calculateBathTimeMin(baths.slice(0, index));
    const x = index * minWidth + startMin * widthPerMin;
    const width = minWidth + bath.durationMin * widthPerMin - COLUMN_GAP;
    return {
      bath,
      x,
      width,
      startMin,
      levelHeight: Math.max(2, (bath.levelPct / peakLevelPct) * LEVEL_HEIGHT),
      temperatureY:
        bath.tempC === 0
          ? null
          : TEMPERATURE_TOP + (1 - bath.tempC / peakTempC) * TEMPERATURE_HEIGHT,
      badges: layOutBadges(getEnabledChannels(bath.dosing), x, width, baselineY),
    };
  });
  return { columns, baselineY };
}

/** One line through consecutive heated baths, broken at each bath without heating. */
export function createTemperaturePath(columns: TimelineColumn[]): string {
  const segments = columns.map(({ x, width, temperatureY }, index) => {
    const isJoined = index > 0 && columns[index - 1].temperatureY !== null;
    return temperatureY === null
      ? ''
      : `${isJoined ? 'L' : 'M'}${x + 4} ${temperatureY}H${x + width - 4}`;
  });
  return segments.join('');
}

/** Rows are centred and read from the top, with the last one on the baseline. */
function layOutBadges(
  channels: number[],
  x: number,
  width: number,
  baselineY: number
): TimelineColumn['badges'] {
  const countPerRow = Math.min(channels.length, Math.max(1, Math.floor(width / BADGE_PITCH)));
  const badgeCount = Math.min(channels.length, countPerRow * MAX_BADGE_ROW_COUNT);
  const rowCount = Math.ceil(badgeCount / countPerRow);
  return channels.slice(0, badgeCount).map((channel, index) => {
    const isOverflow = index === badgeCount - 1 && badgeCount < channels.length;
    return {
      channel: isOverflow ? null : channel,
      label: isOverflow ? `+${channels.length - index}` : String(channel),
      x: x + width / 2 + ((index % countPerRow) - (countPerRow - 1) / 2) * BADGE_PITCH,
      y: baselineY + 4 - (rowCount - Math.floor(index / countPerRow)) * BADGE_PITCH,
    };
  });
}
