import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { setUpTests } from 'react-native-reanimated';
import { App } from '@/App';
import type { IncomingFile } from '@/services/services';
import compiledStyles from '../../build/nativewind-styles.json';
import { createPhone, type PhoneOptions, type TestPhone } from './testPhone';
import { installVirtualClock } from './virtualClock';

const STEP_MS = 50;
const POLL_INTERVAL_MS = 200;
const WAIT_TIMEOUT_MS = 60_000;

const backHandlers = new Set<() => unknown>();

// NativeWind registers its components and styles through Metro, which Jest does not run.
injectData(compiledStyles);
setUpTests();
installVirtualClock();

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

/** Launches the whole app on a new phone. */
export async function renderApp(options?: PhoneOptions) {
  const phone = await createPhone(options);
  await launchApp(phone);
  return phone;
}

export async function launchApp(phone: TestPhone) {
  render(<App services={phone.services} />);
  await advanceTime(3 * STEP_MS);
}

/** Only the phone's storage and the machines carry over. */
export async function restartApp(phone: TestPhone) {
  screen.unmount();
  await launchApp(phone);
}

/** Advances in steps, because React renders only at the end of each act(). */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

export async function waitUntil(isDone: () => boolean, description = 'condition') {
  for (let elapsedMs = 0; !isDone(); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs > WAIT_TIMEOUT_MS) {
      throw new Error(`Waiting for ${description} timed out after timeoutMs=${WAIT_TIMEOUT_MS}`);
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
}

/** Returns the last visible match, which is the topmost one. */
export async function waitForText(text: string | RegExp) {
  await waitUntil(() => screen.queryAllByText(text).length > 0, `text=${text}`);
  return screen.getAllByText(text).at(-1)!;
}

/** Finds a control by its accessibility label, or else by its text. */
async function waitForControl(name: string | RegExp) {
  const findControl = () =>
    screen.queryAllByLabelText(name).find(element => element.props.accessible) ??
    screen.queryAllByText(name).find(isPressable);
  await waitUntil(() => findControl() !== undefined, `control=${name}`);
  return findControl()!;
}

/** Presses each control in turn. */
export async function pressControl(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await waitForControl(name));
    await advanceTime(2 * STEP_MS);
  }
}

/** Both presses arrive before the app has rendered the result of the first. */
export async function pressControlTwice(name: string) {
  const control = await waitForControl(name);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime(2 * STEP_MS);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(STEP_MS);
}

export async function typeAndLeaveField(label: string, text: string) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(STEP_MS);
}

export async function pressAndroidBack() {
  act(() => {
    [...backHandlers].reverse().some(handler => handler());
  });
  await advanceTime(2 * STEP_MS);
}

export async function openFileWithApp(phone: TestPhone, file: IncomingFile) {
  const [listener] = phone.services.files.subscribeToOpenedFiles.mock.lastCall!;
  await act(async () => listener(file));
  await advanceTime(2 * STEP_MS);
}

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function isPressable(element: typeof screen.root | null): boolean {
  return (
    element !== null &&
    ('onStartShouldSetResponder' in element.props && element.props.accessible
      ? true
      : isPressable(element.parent))
  );
}
