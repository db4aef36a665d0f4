import type { Device } from '@/domain/device';
import type { MaintenanceSnapshot } from '@/domain/maintenance';
import type { TransferLog } from '@/domain/transferLog';
import { createReportOptions } from '../../test/support/pdfFixtures';
import { readPdfPages } from '../../test/support/pdfReader';
import type { ReportOptions } from './reportOptions';
import { createServiceReport } from './serviceReport';

const DEVICE: Device = {
  id: 'device-1',
  name: 'Washer 1',
  label: 'Left washer',
  lastModelCode: 'SP-60',
  lastSeenAt: new Date(2027, 0, 9, 10, 12).toISOString(),
  lastWrittenSetId: null,
};

const SNAPSHOT: MaintenanceSnapshot = {
  deviceId: DEVICE.id,
  readAt: DEVICE.lastSeenAt,
  programsRun: 18402,
  workingHours: 9120,
  sinceService: 412,
  tempRegMode: 'proportional',
  hysteresisC: 5,
  serviceInterval: 500,
  language: 'EN',
};

const LOG: TransferLog = {
  id: '00000000-0000-4000-8000-000000000001',
  deviceId: DEVICE.id,
  setId: '00000000-0000-4000-8000-000000000002',
  direction: 'write',
  state: 'done',
  error: null,
  startedAt: new Date(2027, 0, 9, 9, 5).toISOString(),
  endedAt: new Date(2027, 0, 9, 9, 6).toISOString(),
  deviceName: 'Washer 1',
  setName: 'Hotel',
  programCount: 12,
};

async function renderPages(
  overrides: Partial<Parameters<typeof createServiceReport>[0]> = {},
  options: Partial<ReportOptions> = {}
) {
  const data = {
    device: DEVICE,
    snapshot: SNAPSHOT,
    previousSnapshot: null,
    logs: [],
    ...overrides,
  };
  return readPdfPages(await createServiceReport(data, createReportOptions(options)));
}

describe('createServiceReport', () => {
  test('names the machine by its label and model', async () => {
    const [page] = await renderPages();

    expect(page.lines.slice(0, 2)).toEqual(['Left washer', 'Service report · SP-60 · 27 kg']);
  });

  test('states an empty history on one page', async () => {
    const pages = await renderPages();

    expect(pages).toHaveLength(1);
    expect(pages[0].lines).toContain('Read 9 Jan 2027, 10:12 · First recorded visit');
    expect(pages[0].lines).toContain('No transfers are recorded for this machine.');
  });

  test.each([
    [18090, 'Programs run | 18,402 | +312 since last visit'],
    [20000, 'Programs run | 18,402 | Reset from 20,000 since last visit'],
  ])('compares a counter with its previous value of %i', async (programsRun, expectedText) => {
    const [page] = await renderPages({ previousSnapshot: { ...SNAPSHOT, programsRun } });

    expect(page.text).toContain(expectedText);
  });

  test.each([
    [500, 'Service due in 88 programs'],
    [400, 'Service overdue by 12 programs'],
    [0, 'No service interval set'],
  ])('states the service status for serviceInterval=%i', async (serviceInterval, expectedLine) => {
    const [page] = await renderPages({ snapshot: { ...SNAPSHOT, serviceInterval } });

    expect(page.lines).toContain(expectedLine);
  });

  test('shows the previous value of a changed parameter only', async () => {
    const [page] = await renderPages({ previousSnapshot: { ...SNAPSHOT, language: 'DE' } });

    expect(page.text).toContain(
      '500 programs | No change | Controller language | English | Changed from German'
    );
  });

  test('converts the hysteresis to US units as a difference', async () => {
    const [page] = await renderPages({}, { unitSystem: 'us' });

    expect(page.text).toContain('Hysteresis | 9 °F');
  });

  test('lists a failed transfer with its absolute date and its reason', async () => {
    const [page] = await renderPages({ logs: [{ ...LOG, state: 'failed', error: 'Link lost.' }] });

    expect(page.text).toContain('9 Jan 2027, 09:05 | Write of Hotel | Failed | Link lost.');
  });

  test('omits the transfers of other devices', async () => {
    const logs = [LOG, { ...LOG, deviceId: 'device-2', setName: 'Clinic' }];

    const [page] = await renderPages({ logs });

    expect(page.lines.filter(line => line.startsWith('Wrote'))).toEqual(['Wrote Hotel']);
  });

  test('continues the latest 30 transfers under a repeated header', async () => {
    const logs = Array.from({ length: 45 }, (_, index) => ({
      ...LOG,
      setName: `Set ${index + 1}`,
    }));

    const pages = await renderPages({ logs });

    expect(pages[1].text).toContain('Latest 30 of 45 | Date | Transfer | Result | Details');
    expect(pages[1].lines.findLast(line => line.startsWith('Wrote'))).toBe('Wrote Set 30');
  });
});
