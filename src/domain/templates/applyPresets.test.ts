import { HE_110, SP_60 } from '../../../test/support/fixtures';
import { COMMON_CHANNEL_ASSIGNMENTS } from '../channelAssignment';
import { getDoseIntervals } from '../dosing';
import { MACHINE_MODELS } from '../machineModels';
import { validateBaths } from '../validation/validateProgram';
import { createPresetBath, createTemplatePrograms } from './applyPresets';
import { DEFAULT_DOSE_TIMES, RINSE, SOUR_AND_SOFT, WASH } from './bathPresets';
import { PROGRAM_TEMPLATES } from './programTemplates';

const CONTEXT = {
  model: SP_60,
  channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
  doseTimes: DEFAULT_DOSE_TIMES,
};

test.each(MACHINE_MODELS)('all ten templates are free of errors and warnings on $code', model => {
  const programs = createTemplatePrograms(PROGRAM_TEMPLATES, { ...CONTEXT, model });

  const issues = programs.map(program =>
    validateBaths(program.baths, { ...CONTEXT, modelCode: model.code })
  );

  expect(issues).toEqual(Array(10).fill([]));
});

test('the Wash preset doses alkali and then detergent', () => {
  expect(getDoseIntervals(createPresetBath(WASH, 0, CONTEXT).dosing)).toEqual([
    { channel: 2, startSec: 0, durationSec: 25 },
    { channel: 1, startSec: 25, durationSec: 20 },
  ]);
});

test('a preset doses only the chemicals that have a channel, on that channel', () => {
  const channelAssignments = [{ ...COMMON_CHANNEL_ASSIGNMENTS[0], channel: 7 }];

  expect(createPresetBath(WASH, 0, { ...CONTEXT, channelAssignments }).dosing.steps).toMatchObject([
    { channel: 7, durationSec: 20 },
  ]);
});

test('a high spin runs at maxRpm for 5 min', () => {
  expect(createPresetBath(SOUR_AND_SOFT, 0, { ...CONTEXT, model: HE_110 })).toMatchObject({
    spinRpm: 400,
    spinDurationMin: 5,
  });
});

test('a low spin runs at 40% of maxRpm for 1 min', () => {
  expect(
    createPresetBath({ ...RINSE, drainType: 'spinLow' }, 0, { ...CONTEXT, model: HE_110 })
  ).toMatchObject({ spinRpm: 160, spinDurationMin: 1 });
});
