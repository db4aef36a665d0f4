import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { StatusView } from '@/components/common/StatusView';
import { PageContent } from '@/components/layout/Page';
import type { ControllerErrorCode } from '@/controller/controllerError';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ERROR_TEXTS } from './errorTexts';

type ErrorProps = { errorCode: ControllerErrorCode; tone?: 'danger' | 'warning' };

/** Fills a page. `stateMessage` says what the machine or the phone holds now. */
export function ControllerErrorView({
  errorCode,
  tone = 'danger',
  stateMessage,
}: ErrorProps & { stateMessage: string }): ReactElement {
  const { icon, title, advice } = ERROR_TEXTS[errorCode];
  useAnnouncement(title);
  return (
    <PageContent>
      <StatusView icon={icon} tone={tone} title={title} message={advice}>
        <Notice tone="success" message={stateMessage} />
      </StatusView>
    </PageContent>
  );
}

export function ControllerErrorNotice({ errorCode, tone = 'danger' }: ErrorProps): ReactElement {
  const { title, advice } = ERROR_TEXTS[errorCode];
  useAnnouncement(title);
  return <Notice tone={tone} title={`${title}.`} message={advice} />;
}
