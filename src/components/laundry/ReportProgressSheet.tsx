import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShareReport, type ReportDefinition } from '@/hooks/useShareReport';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet, SheetContent } from '../common/Sheet';
import { Text } from '../common/Text';

type ReportProgressSheetProps = ReportDefinition & { onClose: () => void };

/** Creates a PDF while it is mounted, then opens the share sheet and calls onClose. */
export function ReportProgressSheet({
  onClose,
  ...report
}: ReportProgressSheetProps): ReactElement {
  const progress = useShareReport(report, onClose);
  return (
    <Sheet title="Creating the PDF" subtitle={report.title}>
      <SheetContent className="flex-row items-center gap-3 px-4 py-6">
        <IconTile icon="document-text-outline" />
        <View className="flex-1 gap-2">
          <ProgressBar label="PDF progress" fraction={progress} />
          <Text variant="caption">Next, choose where to send or print it.</Text>
        </View>
      </SheetContent>
    </Sheet>
  );
}
