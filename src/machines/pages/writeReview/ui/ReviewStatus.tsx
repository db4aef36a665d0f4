import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StatusView } from '@/components/common/StatusView';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import type { ControllerErrorCode } from '@/controller/controllerError';
import { ControllerErrorView } from '../../../components/ControllerErrorView';

export const REVIEW_TITLE = 'Review changes';

export function ReviewLoading({
  subtitle,
  fraction,
}: {
  subtitle: string;
  fraction: number;
}): ReactElement {
  return (
    <Page>
      <Header title={REVIEW_TITLE} subtitle={subtitle} />
      <PageContent>
        <StatusView
          icon="git-compare-outline"
          title="Comparing programs"
          message="Reading what the machine holds. Nothing is written yet.">
          <ProgressBar label="Comparison progress" fraction={fraction} />
        </StatusView>
      </PageContent>
    </Page>
  );
}

type ReviewErrorProps = { subtitle: string; errorCode: ControllerErrorCode; onRetry: () => void };

export function ReviewError({ subtitle, errorCode, onRetry }: ReviewErrorProps): ReactElement {
  return (
    <Page>
      <Header title={REVIEW_TITLE} subtitle={subtitle} />
      <ControllerErrorView errorCode={errorCode} stateMessage="This write has not started." />
      <BottomBar>
        <Button icon="refresh" label="Try again" onPress={onRetry} flexGrow={1} />
      </BottomBar>
    </Page>
  );
}
