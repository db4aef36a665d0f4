import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useTransferStore } from '../../../store/machineStores';

export function ResendNotice(): ReactElement | null {
  const isResent = useTransferStore(state => state.isResent);
  return isResent ? (
    <Notice
      tone="warning"
      title="Started again from the first program."
      message="The machine had lost the ones sent earlier."
    />
  ) : null;
}
