import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LINK_PROFILES } from '../../dev/fakes/linkProfiles';
import { createSamplePrograms } from '../../dev/samples/sampleSets';
import { createSetFixture } from '../support/fixtures';
import {
  advanceTime,
  getButton,
  pressAndroidBack,
  pressControl,
  renderApp,
  restartApp,
  waitForText,
  waitUntil,
} from '../support/renderApp';
import { dumpMemory } from '../support/testPhone';

async function startSlowWrite() {
  const phone = await renderApp({
    sets: [createSetFixture({ programs: createSamplePrograms('SP-60') })],
    profile: LINK_PROFILES.slow,
  });
  await pressControl('Hotel', 'Transfer to machine', 'Washer 1', 'Write 10 programs');
  return phone;
}

describe('during a write', () => {
  test('Android Back asks before cancelling', async () => {
    await startSlowWrite();

    await pressAndroidBack();

    expect(screen.getByText('Cancel the transfer?')).toBeVisible();
  });

  test('recreating the app’s root stops the write', async () => {
    const phone = await startSlowWrite();

    await restartApp(phone);
    await advanceTime(5000);

    expect(dumpMemory(phone.controller)).toEqual({});
  });

  test('Cancel is disabled once the commit is sent', async () => {
    const { controller } = await startSlowWrite();

    await waitUntil(() => controller.requests.some(request => request.name === 'commit'));

    expect(getButton('Cancel')).toBeDisabled();
  });

  test('progress does not re-render the rest of the page', async () => {
    await startSlowWrite();
    const headerProps = screen.getByText('Writing programs').props;

    await waitForText(/^Program [6-9] of 10/);

    expect(screen.getByText('Writing programs').props).toBe(headerProps);
  });

  test('progress and the result are announced to a screen reader', async () => {
    await startSlowWrite();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await waitForText('Written and verified');

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
      '25 percent',
      '50 percent',
      '75 percent',
      '100 percent',
      'Transfer complete',
    ]);
  });
});
