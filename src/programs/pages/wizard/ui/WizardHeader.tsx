import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/common/Pill';
import { CloseButton, Header } from '@/components/layout/Header';
import { PHASE_LABELS } from '@/domain/format/labels';
import { WIZARD_STEPS, type WizardDraft } from '@/domain/wizardDraft';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const STEP_TITLES = { ...PHASE_LABELS, review: 'Review' };

export function WizardHeader({
  draft,
  onClose,
}: {
  draft: WizardDraft;
  onClose: () => void;
}): ReactElement {
  const stepIndex = WIZARD_STEPS.indexOf(draft.step);
  const stepCounter = `Step ${stepIndex + 1} of ${WIZARD_STEPS.length}`;
  useAnnouncement(`${STEP_TITLES[draft.step]}, ${stepCounter}`);
  return (
    <Header
      title={STEP_TITLES[draft.step]}
      subtitle={`${draft.name} · Bath ${draft.bathIndex + 1}`}
      leading={<CloseButton onPress={onClose} />}
      trailing={<Pill tone="header" label={stepCounter} />}>
      <View className="flex-row gap-1">
        {WIZARD_STEPS.map((step, index) => (
          <View
            key={step}
            className={`h-1 flex-1 rounded-full ${
              index <= stepIndex ? 'bg-headerAccent' : 'bg-headerControl'
            }`}
          />
        ))}
      </View>
    </Header>
  );
}
