import type { ReactElement } from 'react';
import { ReportProgressSheet } from '@/components/laundry/ReportProgressSheet';
import { getDeviceName, type Device } from '@/domain/device';
import type { MaintenanceSnapshot } from '@/domain/maintenance';
import type { ReportOptions } from '@/reports/reportOptions';
import { useDeviceRecord } from '../../../hooks/useDeviceRecord';

type ServiceReportSheetProps = {
  device: Device;
  snapshot: MaintenanceSnapshot;
  onClose: () => void;
};

export function ServiceReportSheet({
  device,
  snapshot,
  onClose,
}: ServiceReportSheetProps): ReactElement {
  const { previousSnapshot, logs } = useDeviceRecord(device.id);

  async function createPdf(options: ReportOptions): Promise<Uint8Array> {
    // Imported on demand, so that the PDF libraries are not evaluated at launch.
    const { createServiceReport } = await import('@/reports/serviceReport');
    return createServiceReport({ device, snapshot, previousSnapshot, logs }, options);
  }

  return (
    <ReportProgressSheet
      title={`${getDeviceName(device)} service report`}
      createPdf={createPdf}
      onClose={onClose}
    />
  );
}
