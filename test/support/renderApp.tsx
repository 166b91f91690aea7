import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createFakeServices } from '../../dev/createFakeServices';
import { App } from '../../src/App';

let commitCount = 0;

/** Returns the number of React commits that `action` causes. */
export async function countCommits(action) {
  const countBefore = commitCount;
  await action();
  return commitCount - countBefore;
}

/** Advances one frame at a time, since one `act` would batch the commits of many frames. */
export async function advanceFrames(milliseconds) {
  for (let elapsedMs = 0; elapsedMs < milliseconds; elapsedMs += 16) await advanceTime(16);
}

/** Renders the real app on fakes and waits for the Library. Pass `services` again to restart. */
export async function renderApp(services = createFakeServices()) {
  render(
    <Profiler id="app" onRender={() => commitCount++}>
      <App services={{ ...services }} />
    </Profiler>,
  );
  await screen.findByRole('tab', { name: 'Library' });
  await advanceTime(0);
  return services;
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function pressTab(name) {
  await pressControl('tab', name);
}

/** Performs a screen reader action, such as `increment` on a stepper. */
export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** Presses and releases the on-screen piano key with `noteName`, such as `C-3`. */
export async function pressPianoKey(noteName) {
  await performAccessibilityAction(await screen.findByLabelText(noteName), 'activate');
  await advanceTime(300);
}
