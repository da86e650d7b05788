import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, BackHandler, Modal, type AppStateStatus } from 'react-native';
import { App } from '../../App';
import { createTestServices, type TestServices } from '../fakes/createTestServices';

type Name = string | RegExp;

function getFrontmostModal() {
  return screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
}

/** Queries for what a finger can reach: an open sheet or dialog blocks everything behind it. */
export function getReachableQueries() {
  const modal = getFrontmostModal();
  return modal ? within(modal) : screen;
}

/** Launches the whole app, and resolves once the project list has loaded or failed to. */
export async function renderApp(services: TestServices = createTestServices()) {
  jest.mocked(AppState.addEventListener).mockClear();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockClear()
    .mockImplementation(() => ({ remove: jest.fn() }));
  render(<App services={services} />);
  // Found by role, because the label is translated.
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  return services;
}

/** Waits for an enabled control, presses it, and lets the promises that it started settle. */
export async function press(name: Name, role = 'button') {
  const control = await waitFor(() =>
    getReachableQueries().getByRole(role, { name, disabled: false }),
  );
  // A handler's own promise is not awaited, because it can last as long as a job.
  await act(async () => void fireEvent.press(control));
}

/** Imports what `services.mediaPicker` has queued, and waits for the Editor. */
export async function importQueuedMedia() {
  await press('Import');
  await screen.findByRole('button', { name: 'Export', disabled: false });
}

/** Moves a slider by one step, as a screen reader does. */
export async function adjustSlider(name: Name, actionName: 'increment' | 'decrement') {
  const slider = await screen.findByRole('adjustable', { name });
  await act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));
}

function listSubscribedListeners(addEventListener, eventType: string) {
  const { calls, results } = jest.mocked(addEventListener).mock;
  return calls
    .filter(([type], index) => type === eventType && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
}

/** Tells the listeners that are still subscribed, as the system does. */
export async function changeAppState(status: AppStateStatus) {
  const listeners = listSubscribedListeners(AppState.addEventListener, 'change');
  await act(async () => listeners.forEach(listener => listener(status)));
}

/** Android's back button while a sheet or a dialog is open: it goes to the frontmost modal. */
export async function requestModalClose() {
  await act(async () => getFrontmostModal()?.props.onRequestClose());
}

/** Android's back button with no modal open. Resolves with false if it would close the app. */
export async function pressAndroidBack() {
  const handlers = listSubscribedListeners(
    BackHandler.addEventListener,
    'hardwareBackPress',
  ).reverse();
  let isHandled = false;
  await act(async () => {
    isHandled = handlers.some(handleBack => handleBack());
  });
  return isHandled;
}
