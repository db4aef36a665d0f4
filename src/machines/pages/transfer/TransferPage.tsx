import { useEffect, type ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { useShowToast } from '@/hooks/overlay.store';
import type { PageProps } from '@/navigation/routes';
import { useTransferStore } from '../../store/machineStores';
import { isTransferRunning } from '../../store/transfer.store';
import { TransferDone } from './ui/TransferDone';
import { TransferFailed } from './ui/TransferFailed';
import { TransferRunning } from './ui/TransferRunning';

export function TransferPage({ navigation, route }: PageProps<'Transfer'>): ReactElement {
  const transfer = useTransferStore(state => state.transfer);
  const showToast = useShowToast();
  const reviewParams = route.params;

  // Two results lead back to the review: a finished backup, and a write plan that is out of date.
  useEffect(() => {
    if (transfer.status === 'done' && transfer.job.type === 'backup') {
      navigation.goBack();
    } else if (
      transfer.status === 'failed' &&
      reviewParams &&
      transfer.errorCode === 'REVISION_MISMATCH'
    ) {
      navigation.replace('WriteReview', reviewParams);
      showToast('The machine or the set changed since your review. Check the changes again.');
    }
  }, [navigation, reviewParams, showToast, transfer]);

  return (
    <Page>
      {isTransferRunning(transfer) && <TransferRunning {...transfer} />}
      {transfer.status === 'done' && (
        <TransferDone transfer={transfer} originalSetId={reviewParams?.originalSetId} />
      )}
      {transfer.status === 'failed' && <TransferFailed {...transfer} />}
    </Page>
  );
}
