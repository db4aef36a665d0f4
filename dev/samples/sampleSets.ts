import { COMMON_CHANNEL_ASSIGNMENTS } from '@/domain/channelAssignment';
import { updateBath } from '@/domain/editing/editBaths';
import { findModelByCode, type MachineModel } from '@/domain/machineModels';
import type { EditableContent } from '@/domain/program';
import { createProgramSet, type ProgramSet, type SetContent } from '@/domain/programSet';
import { createTemplatePrograms } from '@/domain/templates/applyPresets';
import { DEFAULT_DOSE_TIMES } from '@/domain/templates/bathPresets';
import { PROGRAM_TEMPLATES, type TemplateName } from '@/domain/templates/programTemplates';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getModel(modelCode: string): MachineModel {
  const model = findModelByCode(modelCode);
  if (!model) {
    throw new Error(`No model with modelCode=${modelCode}`);
  }
  return model;
}

/** The named templates, or all ten, on the common channels. */
export function createSamplePrograms(modelCode: string, names?: TemplateName[]): EditableContent[] {
  const templates = PROGRAM_TEMPLATES.filter(template => names?.includes(template.name) ?? true);
  return createTemplatePrograms(templates, {
    model: getModel(modelCode),
    channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
    doseTimes: DEFAULT_DOSE_TIMES,
  });
}

/** Oldest first. */
export function createSampleSets(): ProgramSet[] {
  const [healthcare, rags, pads] = createSamplePrograms('HE-45', [
    'Healthcare linen',
    'Kitchen rags',
    'Incontinence pads',
  ]);
  const dosingWithoutTime = { ...rags.baths[2].dosing, mode: 'parallel', parallelSec: 0 } as const;
  const invalidRags = { ...rags, baths: updateBath(rags.baths, 2, { dosing: dosingWithoutTime }) };

  return [
    createSampleSet(22, 'imported', {
      name: 'Station 12 Fire Hall',
      siteNote: 'Gear room',
      modelCode: 'HP-60',
      channelAssignments: [],
      programs: createSamplePrograms('HP-60', ['Coloured linen', 'Delicates', 'Rinse and spin']),
    }),
    createSampleSet(5, 'local', {
      name: 'Oakfield Care Home',
      siteNote: 'Main laundry',
      modelCode: 'HE-45',
      channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
      programs: [healthcare, invalidRags, pads],
    }),
    createSampleSet(1, 'readBack', {
      name: 'Lakeside Spa backup',
      siteNote: 'Washer by the pool door',
      modelCode: 'SP-40',
      channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
      programs: createSamplePrograms('SP-40').slice(0, 6),
    }),
    createSampleSet(0, 'local', {
      name: 'Harbor View Hotel',
      siteNote: 'Basement, washers 1–2',
      modelCode: 'SP-60',
      channelAssignments: COMMON_CHANNEL_ASSIGNMENTS.map(assignment => ({
        ...assignment,
        flowRateMlPerMin: 300,
      })),
      programs: createSamplePrograms('SP-60'),
    }),
  ];
}

function createSampleSet(
  ageDays: number,
  source: ProgramSet['source'],
  content: SetContent
): ProgramSet {
  const timestamp = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return { ...createProgramSet(content, source), createdAt: timestamp, updatedAt: timestamp };
}
