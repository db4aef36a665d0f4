import { createSeriesDosing } from '../../../test/support/fixtures';
import { getDoseIntervals, getEnabledChannels, NO_DOSING } from '../dosing';
import { disableChannel, enableChannel, moveDoseStep, setDosingMode } from './editDosing';

test('moveDoseStep renumbers the orders from 1', () => {
  expect(moveDoseStep(createSeriesDosing([1, 2, 3]), 2, 0).steps).toMatchObject([
    { channel: 3, order: 1 },
    { channel: 1, order: 2 },
    { channel: 2, order: 3 },
  ]);
});

test('moveDoseStep counts only enabled steps', () => {
  const dosing = disableChannel(createSeriesDosing([1, 2, 3]), 1);

  expect(getEnabledChannels(moveDoseStep(dosing, 1, 0))).toEqual([3, 2]);
});

test('a channel that is switched on again fires last, for its previous time', () => {
  const dosing = enableChannel(disableChannel(createSeriesDosing([1, 2], 45), 1), 1);

  expect(getDoseIntervals(dosing).at(-1)).toEqual({ channel: 1, startSec: 45, durationSec: 45 });
});

test('the first parallel channel gets a dosing time', () => {
  expect(enableChannel(NO_DOSING, 4).parallelSec).toBe(10);
});

test('switching to parallel and back keeps the series order', () => {
  const dosing = setDosingMode(setDosingMode(createSeriesDosing([3, 1]), 'parallel'), 'series');

  expect(getEnabledChannels(dosing)).toEqual([3, 1]);
});
