import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SetLoader } from '@/components/laundry/SetLoader';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { SET_FULL_MESSAGE } from '@/domain/format/labels';
import { formatCount } from '@/domain/format/quantities';
import { listFreeSlots, type ProgramSet } from '@/domain/programSet';
import { PROGRAM_TEMPLATES, type ProgramTemplate } from '@/domain/templates/programTemplates';
import type { PageProps } from '@/navigation/routes';
import { AddTemplatesSheet } from './ui/AddTemplatesSheet';
import { TemplatePreviewSheet } from './ui/TemplatePreviewSheet';
import { TemplateTile } from './ui/TemplateTile';

export function TemplatesPage({ route }: PageProps<'Templates'>): ReactElement {
  return <SetLoader setId={route.params.setId}>{set => <Templates set={set} />}</SetLoader>;
}

function Templates({ set }: { set: ProgramSet }): ReactElement {
  const [selection, setSelection] = useState<ProgramTemplate[]>([]);
  const [previewedTemplate, setPreviewedTemplate] = useState<ProgramTemplate | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const areAllSelected = selection.length === PROGRAM_TEMPLATES.length;
  const hint = describeSelectionError(selection.length, listFreeSlots(set).length);

  function toggleTemplate(template: ProgramTemplate): void {
    setSelection(
      selection.includes(template)
        ? selection.filter(other => other !== template)
        : [...selection, template]
    );
    setPreviewedTemplate(null);
  }

  return (
    <Page>
      <Header title="Templates" subtitle={set.name} />
      <PageContent>
        <Notice
          tone="info"
          title="Templates are starting points."
          message="Adjust them to your products and water."
        />
        <SectionTitle title={`${selection.length} of ${PROGRAM_TEMPLATES.length} selected`}>
          <Button
            variant="secondary"
            size="small"
            label={areAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setSelection(areAllSelected ? [] : [...PROGRAM_TEMPLATES])}
          />
        </SectionTitle>
        <View className="flex-row flex-wrap gap-3">
          {PROGRAM_TEMPLATES.map(template => (
            <TemplateTile
              key={template.name}
              template={template}
              isSelected={selection.includes(template)}
              onToggle={() => toggleTemplate(template)}
              onPreview={() => setPreviewedTemplate(template)}
            />
          ))}
        </View>
      </PageContent>
      <BottomBar hint={hint}>
        <Button
          label="Continue"
          isDisabled={hint !== null}
          onPress={() => setIsAdding(true)}
          flexGrow={1}
        />
      </BottomBar>
      {previewedTemplate && (
        <TemplatePreviewSheet
          set={set}
          template={previewedTemplate}
          isSelected={selection.includes(previewedTemplate)}
          onToggle={() => toggleTemplate(previewedTemplate)}
          onClose={() => setPreviewedTemplate(null)}
        />
      )}
      {isAdding && (
        <AddTemplatesSheet set={set} templates={selection} onClose={() => setIsAdding(false)} />
      )}
    </Page>
  );
}

function describeSelectionError(selectedCount: number, freeSlotCount: number): string | null {
  if (selectedCount > freeSlotCount) {
    return `${SET_FULL_MESSAGE}. This one has ${formatCount(freeSlotCount, 'free slot')}.`;
  }
  return selectedCount === 0 ? 'Select the programs that this site needs.' : null;
}
