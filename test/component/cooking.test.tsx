import { act, fireEvent, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { generateShakeTrace } from '../../dev/browser/shakeTrace';
import {
  advanceTime,
  openStoredRecipe,
  pressControl,
  renderApp,
} from './support/renderApp';

const MINUTE_MS = 60_000;

let controls;

/** Time passes with no timers firing, as it does while the app is suspended. */
async function suspendApp(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1000);
}

async function shakePhone() {
  await act(async () =>
    generateShakeTrace(Date.now()).forEach(controls.emitMotion),
  );
}

const querySendButton = () => screen.queryByRole('button', { name: /^Send/ });

beforeEach(async () => {
  jest.clearAllMocks();
  controls = await renderApp();
  await openStoredRecipe();
  await pressControl('button', 'Start cooking');
  // The test renderer has no layout, and the pager waits for its width.
  fireEvent(screen.UNSAFE_getByProps({ pagingEnabled: true }), 'layout', {
    nativeEvent: { layout: { width: 400 } },
  });
});

it('shows one step at a time', async () => {
  expect(screen.getByText(/Simmer the oats/)).toBeVisible();
  await pressControl('button', 'Next');
  expect(screen.queryByText(/Simmer the oats/)).toBeNull();
  expect(screen.getByText(/Top with the bananas/)).toBeVisible();
});

it('keeps the screen awake until Done', async () => {
  await pressControl('button', 'Next');
  expect(controls.isKeptAwake).toBe(true);
  await pressControl('button', 'Done');
  expect(controls.isKeptAwake).toBe(false);
});

describe('a five-minute timer', () => {
  beforeEach(() => pressControl('button', 'Start timer'));

  it('counts the time in the background', async () => {
    await suspendApp(2 * MINUTE_MS);
    // Pressing and resuming each advance the fake clock by a second.
    expect(screen.getByRole('timer')).toHaveTextContent(/^0?2:58$/);
  });

  it('vibrates when it ends, and not before', async () => {
    await suspendApp(4 * MINUTE_MS);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
    await suspendApp(2 * MINUTE_MS);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(screen.getByText(/Time's up/)).toBeVisible();
  });

  it('stops vibrating when it is dismissed', async () => {
    await suspendApp(6 * MINUTE_MS);
    Vibration.cancel.mockClear();
    await pressControl('button', 'Dismiss');
    expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  });

  it('keeps a shake from opening support', async () => {
    await shakePhone();
    expect(querySendButton()).toBeNull();
  });

  it('lets a shake open support once it is stopped', async () => {
    await pressControl('button', 'Stop timer');
    await shakePhone();
    expect(querySendButton()).toBeVisible();
  });
});
