import type { Range } from './limits';

export const MODEL_SERIES = ['HE', 'HP', 'HX', 'SP', 'SI', 'SA', 'SB'] as const;
export type ModelSeries = (typeof MODEL_SERIES)[number];

export type MachineModel = {
  code: string;
  series: ModelSeries;
  capacityKg: number;
  maxRpm: number;
  minRpm: number;
  levelRawMax: number;
  modelId: number;
};

// Provisional values: docs/laundry.md gives their derivation.
const MODEL_ROWS: [string, ModelSeries, number, number, number, number, number][] = [
  // code, series, capacityKg, maxRpm, minRpm, levelRawMax, modelId
  ['HE-35', 'HE', 16, 550, 10, 30, 101],
  ['HE-45', 'HE', 20, 500, 10, 34, 102],
  ['HE-65', 'HE', 29, 500, 10, 39, 103],
  ['HE-85', 'HE', 39, 450, 10, 46, 104],
  ['HE-110', 'HE', 50, 400, 10, 53, 105],
  ['HP-50', 'HP', 23, 900, 10, 34, 201],
  ['HP-60', 'HP', 27, 850, 10, 39, 202],
  ['HP-85', 'HP', 39, 750, 10, 46, 203],
  ['HP-125', 'HP', 57, 700, 10, 53, 204],
  ['HX-35', 'HX', 16, 750, 10, 30, 301],
  ['HX-50', 'HX', 23, 700, 10, 34, 302],
  ['HX-65', 'HX', 29, 650, 10, 39, 303],
  ['HX-85', 'HX', 39, 650, 10, 46, 304],
  ['SP-40', 'SP', 18, 1050, 10, 30, 401],
  ['SP-60', 'SP', 27, 1000, 10, 34, 402],
  ['SP-75', 'SP', 34, 950, 10, 39, 403],
  ['SP-100', 'SP', 45, 850, 10, 46, 404],
  ['SP-130', 'SP', 59, 800, 10, 53, 405],
  ['SI-110', 'SI', 50, 800, 10, 46, 501],
  ['SI-135', 'SI', 61, 750, 10, 53, 502],
  ['SI-200', 'SI', 91, 700, 10, 58, 503],
  ['SI-275', 'SI', 125, 650, 10, 66, 504],
  ['SA-300', 'SA', 136, 650, 10, 66, 601],
  ['SA-475', 'SA', 215, 550, 10, 81, 602],
  ['SB-60', 'SB', 27, 950, 10, 34, 701],
  ['SB-110', 'SB', 50, 850, 10, 46, 702],
  ['SB-155', 'SB', 70, 750, 10, 53, 703],
  ['SB-225', 'SB', 102, 750, 10, 58, 704],
];

export const MACHINE_MODELS: readonly MachineModel[] = MODEL_ROWS.map(
  ([code, series, capacityKg, maxRpm, minRpm, levelRawMax, modelId]) => ({
    code,
    series,
    capacityKg,
    maxRpm,
    minRpm,
    levelRawMax,
    modelId,
  })
);

export const WIDEST_RPM_RANGE: Range = {
  min: Math.min(...MACHINE_MODELS.map(model => model.minRpm)),
  max: Math.max(...MACHINE_MODELS.map(model => model.maxRpm)),
};

export function findModelByCode(code: string | null): MachineModel | null {
  return MACHINE_MODELS.find(model => model.code === code) ?? null;
}

export function findModelById(modelId: number): MachineModel | null {
  return MACHINE_MODELS.find(model => model.modelId === modelId) ?? null;
}

/** Without a model, the range is the widest in the table. */
export function getRpmRange(model: MachineModel | null): Range {
  return model ? { min: model.minRpm, max: model.maxRpm } : WIDEST_RPM_RANGE;
}
