import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { CardSegment } from '@/components/common/Card';
import { Header, HeaderStats } from '@/components/layout/Header';
import { Page, PAGE_SCROLL_PROPS } from '@/components/layout/Page';
import { getErrorCode } from '@/controller/controllerError';
import { eraseRetainedSlots, filterSlots, SLOT_STATUSES } from '@/controller/procedures/writePlan';
import type { MachineModel } from '@/domain/machineModels';
import type { ProgramSet } from '@/domain/programSet';
import { useWritePlan } from '../../../hooks/useWritePlan';
import { EraseOption } from './EraseOption';
import { ReviewBottomBar } from './ReviewBottomBar';
import { ReviewNotices } from './ReviewNotices';
import { REVIEW_TITLE, ReviewError, ReviewLoading } from './ReviewStatus';
import { SlotPlanRow, STATUS_PILLS } from './SlotPlanRow';

const ALWAYS_COUNTED_STATUSES = ['modified', 'added', 'unchanged'];

type ChangeReviewProps = {
  subtitle: string;
  set: ProgramSet;
  model: MachineModel;
  backupName: string | null;
  onRefresh: () => void;
};

export function ChangeReview({
  subtitle,
  set,
  model,
  backupName,
  onRefresh,
}: ChangeReviewProps): ReactElement {
  const { comparison, progressFraction } = useWritePlan(set, model);
  const [shouldErase, setShouldErase] = useState(false);

  if (comparison.isPending) {
    return <ReviewLoading subtitle={subtitle} fraction={progressFraction} />;
  }
  if (comparison.isError) {
    return (
      <ReviewError
        subtitle={subtitle}
        errorCode={getErrorCode(comparison.error)}
        onRetry={onRefresh}
      />
    );
  }
  const { machineRecords } = comparison.data;
  const plan = shouldErase ? eraseRetainedSlots(comparison.data.plan) : comparison.data.plan;
  const stats = SLOT_STATUSES.flatMap(status => {
    const slotCount = filterSlots(plan, status).length;
    return slotCount > 0 || ALWAYS_COUNTED_STATUSES.includes(status)
      ? [{ label: STATUS_PILLS[status].label, value: String(slotCount) }]
      : [];
  });

  return (
    <Page>
      <Header title={REVIEW_TITLE} subtitle={subtitle}>
        <HeaderStats stats={stats} />
      </Header>
      <FlatList
        {...PAGE_SCROLL_PROPS}
        data={plan.slots}
        keyExtractor={slotPlan => String(slotPlan.slot)}
        initialNumToRender={2}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ReviewNotices set={set} plan={plan} backupName={backupName} />
            <EraseOption plan={plan} shouldErase={shouldErase} onChange={setShouldErase} />
          </View>
        }
        renderItem={({ item: slotPlan, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === plan.slots.length - 1}>
            <SlotPlanRow
              slotPlan={slotPlan}
              machineRecord={machineRecords.find(record => record.slot === slotPlan.slot)}
              set={set}
              model={model}
            />
          </CardSegment>
        )}
      />
      <ReviewBottomBar set={set} plan={plan} onRefresh={onRefresh} />
    </Page>
  );
}
