import { createSeriesDosing } from '../../../test/support/fixtures';
import { getEnabledChannels, NO_DOSING } from '../dosing';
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

test('the first parallel channel gets a dosing time', () => {
  expect(enableChannel(NO_DOSING, 4).parallelSec).toBe(10);
});

test('switching to parallel and back keeps the series order', () => {
  const dosing = setDosingMode(setDosingMode(createSeriesDosing([3, 1]), 'parallel'), 'series');

  expect(getEnabledChannels(dosing)).toEqual([3, 1]);
});

test('switching a channel off and on again changes nothing', () => {
  const dosing = createSeriesDosing([1, 2], 45);

  expect(enableChannel(disableChannel(dosing, 1), 1)).toEqual(dosing);
});

test('a new series channel fires last', () => {
  expect(getEnabledChannels(enableChannel(createSeriesDosing([5, 3]), 1))).toEqual([5, 3, 1]);
});
