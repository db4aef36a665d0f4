import { getChannelName } from '@/domain/channelAssignment';
import type { Dose } from '@/domain/dosing';
import { formatDoseAmount, type FormatContext } from '@/domain/format/describeBath';
import { getChannelColor } from '@/theme/tokens';
import { createBadge } from '../pdf/elements';
import { createFlow, createRow, type Element } from '../pdf/layout';
import { PDF_TEXT } from '../pdf/styles';
import { createText } from '../pdf/text';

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

/** "Detergent · 40 s · 200 mL" */
function formatDose(dose: Dose, context: FormatContext): string {
  const name = getChannelName(context.channelAssignments, dose.channel);
  return `${name} · ${formatDoseAmount(dose, context)}`;
}
