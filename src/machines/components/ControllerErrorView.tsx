import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { StatusView } from '@/components/common/StatusView';
import { PageContent } from '@/components/layout/Page';
import type { ControllerErrorCode } from '@/controller/controllerError';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ERROR_TEXTS } from './errorTexts';

type ErrorProps = { errorCode: ControllerErrorCode; tone?: 'danger' | 'warning' };

/** Fills a page. */
export function ControllerErrorView({ errorCode, tone = 'danger' }: ErrorProps): ReactElement {
  const { icon, title, advice } = ERROR_TEXTS[errorCode];
  useAnnouncement(title);
  return (
    <PageContent>
      <StatusView icon={icon} tone={tone} title={title} message={advice} />
    </PageContent>
  );
}

export function ControllerErrorNotice({ errorCode, tone = 'danger' }: ErrorProps): ReactElement {
  const { title, advice } = ERROR_TEXTS[errorCode];
  useAnnouncement(title);
  return <Notice tone={tone} title={`${title}.`} message={advice} />;
}
