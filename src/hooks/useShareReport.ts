import { useEffect, useState } from 'react';
import { createFileName } from '@/domain/fileName';
import type { ReportOptions } from '@/reports/reportOptions';
import { useServices } from '@/services/useServices';
import { useAction } from './useAction';
import { useSettings } from './useSettings';
import { useShareFile } from './useShareFile';

export type ReportDefinition = {
  /** The file name, without its extension. */
  title: string;
  createPdf: (options: ReportOptions) => Promise<Uint8Array>;
};

/** Creates the PDF on mount and opens the share sheet. Returns the progress, from 0 to 1. */
export function useShareReport(report: ReportDefinition, onSettled: () => void): number {
  const { files } = useServices();
  const { unitSystem } = useSettings();
  const shareFile = useShareFile();
  const [progress, setProgress] = useState(0);

  const shareReport = useAction(async () => {
    try {
      const bytes = await report.createPdf({
        unitSystem,
        createdAt: new Date(),
        readFont: fontFamily => files.readFont(fontFamily),
        onProgress: setProgress,
      });
      shareFile({
        fileName: createFileName(report.title, 'pdf'),
        mimeType: 'application/pdf',
        bytes,
      });
    } finally {
      onSettled();
    }
  }, 'Couldn’t create the PDF. Try again.');

  useEffect(() => {
    shareReport();
  }, [shareReport]);
  return progress;
}
