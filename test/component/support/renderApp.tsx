import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import App from '../../../App';
import { createDisk, createFakeDevice } from '../../fakes/fakeDevice';
import storedData from '../../fakes/storedDataV1.json';

const TRANSITION_MS = 1000;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app offline, as a Standard member with a stored week and list. */
export async function renderApp(appProps = {}) {
  jest.useFakeTimers({ now: new Date(storedData.storedAt) });
  const disk = createDisk(storedData.values, storedData.secret);
  const device = {
    ...createFakeDevice({ disk, isOnline: false }),
    SheetTextInput: TextInput,
  };
  render(<App apiUrl="memory://offline" device={device} {...appProps} />);
  await advanceTime(0);
  await advanceTime(TRANSITION_MS);
  return device.controls;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(TRANSITION_MS);
}

export async function openStoredRecipe() {
  await pressControl('button', 'My recipes');
  fireEvent.press(screen.getByText('Banana porridge'));
  await advanceTime(TRANSITION_MS);
}
