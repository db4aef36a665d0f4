import { getDeviceName, type Device } from '@/domain/device';
import type { TransferLog } from '@/domain/transferLog';
import { formatSubtitle } from './formatSubtitle';
import { renderDocument } from './pdf/renderDocument';
import type { ReportOptions } from './reportOptions';
import {
  createCountersSection,
  createParamsSection,
  type Snapshots,
} from './sections/maintenanceSections';
import { createTransfersSection } from './sections/transfersSection';

type ServiceReportData = Snapshots & {
  device: Device;
  /** Latest first. */
  logs: TransferLog[];
};

export async function createServiceReport(
  data: ServiceReportData,
  options: ReportOptions
): Promise<Uint8Array> {
  // Another device's logs would disclose the set names of other customers.
  const deviceLogs = data.logs.filter(log => log.deviceId === data.device.id);
  return renderDocument(
    {
      title: getDeviceName(data.device),
      subtitle: formatSubtitle('Service report', data.device.lastModelCode, options.unitSystem),
      sections: [
        createCountersSection(data),
        createParamsSection(data, options.unitSystem),
        createTransfersSection(deviceLogs),
      ],
    },
    options
  );
}
