import {
  COUNTER_LABELS,
  describeServiceDue,
  formatCounterChange,
  formatParam,
  PARAM_LABELS,
} from '@/domain/format/describeMaintenance';
import { formatNumber } from '@/domain/format/quantities';
import {
  COUNTER_NAMES,
  findChangedParams,
  getServiceStatus,
  PARAM_NAMES,
  type MaintenanceSnapshot,
  type ServiceStatus,
} from '@/domain/maintenance';
import type { UnitSystem } from '@/domain/units';
import { formatAbsoluteDateTime } from '../absoluteDates';
import { createCard, createCardRow, createMeter, createSectionTitle } from '../pdf/elements';
import { createBox, createStack, type Element } from '../pdf/layout';
import type { Section } from '../pdf/paginator';
import { PDF_COLORS, PDF_TEXT } from '../pdf/styles';
import { createTableCells, createTableHeader, createTableRow, type Column } from '../pdf/table';
import { createText } from '../pdf/text';

export type Snapshots = {
  snapshot: MaintenanceSnapshot;
  /** The reading from the last visit, if there was one. */
  previousSnapshot: MaintenanceSnapshot | null;
};

const SERVICE_COLORS: Record<ServiceStatus, { color: string; tint: string }> = {
  off: { color: PDF_COLORS.textMuted, tint: PDF_COLORS.background },
  ok: { color: PDF_COLORS.success, tint: PDF_COLORS.successTint },
  soon: { color: PDF_COLORS.warning, tint: PDF_COLORS.warningTint },
  due: { color: PDF_COLORS.danger, tint: PDF_COLORS.dangerTint },
};

const PARAM_COLUMNS: Column[] = [
  { title: 'Parameter', width: 'flex' },
  { title: 'Setting', width: 'flex', style: PDF_TEXT.cellStrong },
  { title: 'Since the last visit', width: 'flex' },
];

export function createCountersSection({ snapshot, previousSnapshot }: Snapshots): Section {
  const lastVisit = previousSnapshot
    ? `Last visit ${formatAbsoluteDateTime(previousSnapshot.readAt)}`
    : 'First recorded visit';
  const title = createSectionTitle(
    'Counters',
    `Read ${formatAbsoluteDateTime(snapshot.readAt)} · ${lastVisit}`
  );
  const counters = COUNTER_NAMES.map(name => {
    const change = previousSnapshot
      ? `${formatCounterChange(snapshot[name], previousSnapshot[name])} since last visit`
      : '';
    return [
      createText(COUNTER_LABELS[name], PDF_TEXT.captionStrong),
      createText(formatNumber(snapshot[name]), PDF_TEXT.figure),
      createText(change, PDF_TEXT.caption),
    ];
  });
  return {
    heading: createStack([title, createCardRow(counters), createServiceCard(snapshot)], 7),
    rows: [],
  };
}

export function createParamsSection(
  { snapshot, previousSnapshot }: Snapshots,
  unitSystem: UnitSystem
): Section {
  const rows = PARAM_NAMES.map(name => {
    const cells = [PARAM_LABELS[name], formatParam(snapshot, name, unitSystem)];
    if (previousSnapshot && findChangedParams(previousSnapshot, snapshot).includes(name)) {
      const change = `Changed from ${formatParam(previousSnapshot, name, unitSystem)}`;
      return createTableRow(
        [createTableCells(PARAM_COLUMNS, [...cells, change])],
        PDF_COLORS.accentTint
      );
    }
    return createTableRow([
      createTableCells(PARAM_COLUMNS, [...cells, previousSnapshot ? 'No change' : '–']),
    ]);
  });
  const title = createText('Controller parameters', PDF_TEXT.title);
  return { heading: createStack([title, createTableHeader(PARAM_COLUMNS)], 2), rows };
}

function createServiceCard(snapshot: MaintenanceSnapshot): Element {
  const status = getServiceStatus(snapshot);
  const { color, tint } = SERVICE_COLORS[status];
  const { title, detail } = describeServiceDue(snapshot);
  const elements = [
    createText(title, { ...PDF_TEXT.bodyStrong, size: 12, color }),
    createText(detail, { ...PDF_TEXT.cell, color }),
  ];
  if (status !== 'off') {
    const meter = createMeter(Math.min(1, snapshot.sinceService / snapshot.serviceInterval), color);
    elements.push(createBox(meter, { paddingX: 0, paddingY: 4 }));
  }
  return createCard(elements, tint);
}
