import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { PICKER_TEST_ID } from './testNativeControls';

type TextMatch = string | RegExp;

/** The longest chain of queries that each start only after the previous one has rendered. */
const MAX_QUERY_DEPTH = 4;

/** Advances the fake timers, then lets pending queries resolve and render. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let depth = 0; depth < MAX_QUERY_DEPTH; depth += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressControl(role: string, name: TextMatch) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: TextMatch) {
  return pressControl('button', name);
}

export async function enterText(label: TextMatch, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function selectMenuItem(menuLabel: TextMatch, title: TextMatch) {
  await pressButton(menuLabel);
  await pressControl('menuitem', title);
}

/** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
export async function pickValue(label: string, value: string) {
  await pressButton(new RegExp(`^${label}`));
  fireEvent.changeText(screen.getByTestId(PICKER_TEST_ID), value);
  await advanceTime();
}

/** Sends the app to the background and resumes it at `now`. */
export async function resumeApp(now = new Date()) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('background')));
  jest.setSystemTime(now);
  act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime();
}
