import type { Bath } from '@/domain/bath';
import { describeInvalidReason } from '@/domain/format/describeIssue';
import { VIEW_ONLY_LABEL } from '@/domain/format/labels';
import { formatTemperature } from '@/domain/format/quantities';
import { isViewOnly, type Program } from '@/domain/program';
import type { ProgramSet } from '@/domain/programSet';
import { calculateProgramTotals } from '@/domain/programTotals';
import type { UnitSystem } from '@/domain/units';
import { createBadge, createCardRow, createNotice } from '../pdf/elements';
import { createRow, createStack, type Element } from '../pdf/layout';
import type { Section } from '../pdf/paginator';
import { PDF_TEXT } from '../pdf/styles';
import { createText } from '../pdf/text';
import { BATH_TABLE_HEADER, createBathTableRows } from './bathTable';
import { INVALID_LABEL } from './programListSection';

const HEADING_GAP = 7;

export function createProgramSection(
  program: Program,
  set: ProgramSet,
  unitSystem: UnitSystem
): Section {
  const title = createTitle(program.slot, program.name);
  const invalidReason = describeInvalidReason(program, set);
  const notices = invalidReason ? [createInvalidNotice(invalidReason)] : [];

  if (isViewOnly(program)) {
    const message = `Read from model ${program.modelCode}. It has settings that can’t be listed here.`;
    const viewOnlyNotice = createNotice('info', VIEW_ONLY_LABEL, message);
    return { heading: createStack([title, viewOnlyNotice, ...notices], HEADING_GAP), rows: [] };
  }
  const totals = createTotals(program.baths, unitSystem);
  const continuedTitle = createTitle(program.slot, `${program.name} (continued)`);
  return {
    heading: createStack([title, ...notices, totals, BATH_TABLE_HEADER], HEADING_GAP),
    repeatedHeading: createStack([continuedTitle, BATH_TABLE_HEADER], HEADING_GAP),
    rows: createBathTableRows(program.baths, {
      channelAssignments: set.channelAssignments,
      unitSystem,
    }),
  };
}

function createTitle(slot: number, title: string): Element {
  return createRow(
    [
      ['content', createBadge(slot, 22)],
      ['flex', createText(title, PDF_TEXT.title)],
    ],
    { gap: 8, isCentered: true }
  );
}

function createInvalidNotice(reason: string): Element {
  const message = `${reason}. This program is skipped when the set is sent to a machine.`;
  return createNotice('danger', INVALID_LABEL, message);
}

function createTotals(baths: Bath[], unitSystem: UnitSystem): Element {
  const { bathTimeMin, spinTimeMin, peakTempC, thermalHoldMin } = calculateProgramTotals(baths);
  const peak = formatTemperature(peakTempC, unitSystem);
  const figures = [
    ['Baths', String(baths.length)],
    ['Bath time', `${bathTimeMin} min`],
    ['Spin time', `${spinTimeMin} min`],
    ['Thermal hold', peakTempC === 0 ? peak : `${thermalHoldMin} min at ${peak}`],
  ];
  return createCardRow(
    figures.map(([label, value]) => [
      createText(label, PDF_TEXT.caption),
      createText(value, { ...PDF_TEXT.bodyStrong, size: 11.5 }),
    ])
  );
}
