import type { ProgramSet } from '@/domain/programSet';
import { formatSubtitle } from './formatSubtitle';
import type { Section } from './pdf/paginator';
import { renderDocument } from './pdf/renderDocument';
import type { ReportOptions } from './reportOptions';
import { createProgramListSection } from './sections/programListSection';
import { createProgramSection } from './sections/programSection';

/** A one-page program list to hang by the machine, then each program's baths. */
export async function createProgramSheets(
  set: ProgramSet,
  options: ReportOptions
): Promise<Uint8Array> {
  const programSections = set.programs.map<Section>((program, index) => ({
    ...createProgramSection(program, set, options.unitSystem),
    pageBreakBefore: index === 0 ? 'always' : 'ifSplit',
  }));
  return renderDocument(
    {
      title: set.name,
      subtitle: formatSubtitle('Wash programs', set.modelCode, options.unitSystem),
      sections: [createProgramListSection(set), ...programSections],
    },
    options
  );
}
