import type { Bath } from '@/domain/bath';
import { calculateDoseVolumeMl, getChannelName } from '@/domain/channelAssignment';
import { getDoseIntervals } from '@/domain/dosing';
import type { FormatContext } from '@/domain/format/describeBath';
import { formatNumber, formatQuantity } from '@/domain/format/quantities';
import { CHANNELS } from '@/domain/limits';
import { UNITS } from '@/domain/units';
import { getChannelColor } from '@/theme/tokens';
import { createBadge } from '../pdf/elements';
import { createFlow, createRow, type Element } from '../pdf/layout';
import { PDF_TEXT } from '../pdf/styles';
import { createText } from '../pdf/text';

type Dose = { channel: number; durationSec: number };

export function createDoseList(doses: Dose[], context: FormatContext): Element {
  const items = doses.map(dose =>
    createRow(
      [
        ['content', createBadge(dose.channel, 12, getChannelColor(dose.channel))],
        ['content', createText(formatDose(dose, context), PDF_TEXT.cell)],
      ],
      { gap: 4, isCentered: true }
    )
  );
  return createFlow(items, { x: 14, y: 3 });
}

/** Returns the total dosing time of each channel that the baths use. */
export function sumDoses(baths: Bath[]): Dose[] {
  const doses = baths.flatMap(bath => getDoseIntervals(bath.dosing));
  return CHANNELS.map(channel => ({
    channel,
    durationSec: doses
      .filter(dose => dose.channel === channel)
      .reduce((totalSec, dose) => totalSec + dose.durationSec, 0),
  })).filter(total => total.durationSec > 0);
}

/** "Detergent · 40 s · 200 mL". The volume is left out if the channel has no pump flow. */
function formatDose(dose: Dose, { channelAssignments, unitSystem }: FormatContext): string {
  const name = getChannelName(channelAssignments, dose.channel);
  const volumeMl = calculateDoseVolumeMl(channelAssignments, dose);
  const volumes = volumeMl === null ? [] : [formatQuantity(volumeMl, UNITS[unitSystem].volume)];
  return [name, `${formatNumber(dose.durationSec)} s`, ...volumes].join(' · ');
}
