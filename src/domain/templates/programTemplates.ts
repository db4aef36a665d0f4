import { BLEACH, FLUSH, RINSE, SOUR_AND_SOFT, WASH, type BathPreset } from './bathPresets';

export type ProgramTemplate = { name: string; baths: BathPreset[] };

const RINSE_WITH_SPIN: BathPreset = { ...RINSE, drainType: 'spinLow' };
const HOT_RINSE: BathPreset = { ...RINSE, name: 'Hot rinse', fillType: 'hot' };
const COLD_RINSE: BathPreset = { ...RINSE, name: 'Cold rinse', fillType: 'cold' };
const DETERGENT: BathPreset = { ...WASH, chemicals: ['detergent'] };
const SOUR: BathPreset = { ...SOUR_AND_SOFT, name: 'Sour', chemicals: ['sour'] };
const GENTLE_RINSE: BathPreset = { ...COLD_RINSE, agitationId: 'gentle', rpmWash: 30 };

export const PROGRAM_TEMPLATES = [
  {
    name: 'White sheets',
    baths: [
      FLUSH,
      {
        ...WASH,
        name: 'Wash with bleach',
        tempC: 57,
        chemicals: ['alkali', 'detergent', 'chlorineBleach'],
      },
      RINSE,
      RINSE_WITH_SPIN,
      { ...SOUR, spinDurationMin: 4 },
    ],
  },
  {
    name: 'White towels',
    baths: [
      FLUSH,
      WASH,
      BLEACH,
      RINSE_WITH_SPIN,
      RINSE_WITH_SPIN,
      { ...SOUR_AND_SOFT, spinDurationMin: 6 },
    ],
  },
  {
    name: 'Coloured linen',
    baths: [
      FLUSH,
      { ...WASH, tempC: 50, durationMin: 10 },
      { ...RINSE, tempC: 40 },
      RINSE_WITH_SPIN,
      SOUR_AND_SOFT,
    ],
  },
  {
    name: 'Healthcare linen',
    baths: [
      { ...FLUSH, durationMin: 3 },
      FLUSH,
      { ...WASH, tempC: 75, durationMin: 25 },
      { ...RINSE, tempC: 55 },
      { ...RINSE_WITH_SPIN, tempC: 40 },
      { ...SOUR, spinDurationMin: 6 },
    ],
  },
  {
    name: 'Table linen',
    baths: [
      FLUSH,
      { ...WASH, tempC: 65, durationMin: 10 },
      BLEACH,
      { ...RINSE, tempC: 50 },
      { ...RINSE, tempC: 42 },
      { ...SOUR, spinDurationMin: 2 },
    ],
  },
  {
    name: 'Kitchen rags',
    baths: [
      FLUSH,
      { ...HOT_RINSE, name: 'Hot flush' },
      { ...WASH, tempC: 75, durationMin: 12 },
      HOT_RINSE,
      { ...BLEACH, durationMin: 8 },
      RINSE_WITH_SPIN,
      RINSE,
      { ...SOUR, spinDurationMin: 6 },
    ],
  },
  {
    name: 'Incontinence pads',
    baths: [
      { ...FLUSH, tempC: 0 },
      { ...FLUSH, tempC: 43 },
      { ...WASH, name: 'Alkali', durationMin: 6, chemicals: ['alkali'] },
      DETERGENT,
      { ...BLEACH, durationMin: 8 },
      { ...HOT_RINSE, drainType: 'spinLow' },
      { ...RINSE_WITH_SPIN, tempC: 43 },
      { ...SOUR_AND_SOFT, tempC: 35, spinDurationMin: 7 },
    ],
  },
  {
    name: 'Microfibre mops',
    baths: [
      { ...FLUSH, tempC: 48 },
      { ...FLUSH, tempC: 60 },
      { ...DETERGENT, tempC: 71, durationMin: 25 },
      { ...RINSE_WITH_SPIN, tempC: 60, durationMin: 3 },
      { ...RINSE_WITH_SPIN, tempC: 27 },
      { ...RINSE, tempC: 27, drainType: 'spinHigh', spinDurationMin: 6 },
    ],
  },
  {
    name: 'Delicates',
    baths: [
      {
        ...GENTLE_RINSE,
        name: 'Wash',
        fillType: 'mixed',
        tempC: 30,
        durationMin: 6,
        chemicals: ['detergent'],
      },
      GENTLE_RINSE,
      {
        ...GENTLE_RINSE,
        name: 'Soften',
        durationMin: 3,
        chemicals: ['softener'],
        drainType: 'spinLow',
        spinDurationMin: 2,
      },
    ],
  },
  {
    name: 'Rinse and spin',
    baths: [{ ...COLD_RINSE, durationMin: 3, drainType: 'spinHigh' }],
  },
] as const satisfies ProgramTemplate[];

export type TemplateName = (typeof PROGRAM_TEMPLATES)[number]['name'];
