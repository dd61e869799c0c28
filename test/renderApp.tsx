import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { App } from "app/App"

import type { TestPhone } from "./TestSite"

/** Advances simulated time and lets React apply the resulting updates. */
export async function advanceAppTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the whole app and waits for its first screen. A lock connects about 2 s later. */
export async function renderApp(phone: TestPhone): Promise<void> {
  render(<App services={phone} />)
  await advanceAppTime(0)
}

/** Presses the control with this accessible name, then lets `settleMs` of simulated time pass. */
export async function press(
  name: string | RegExp,
  { role = "button", settleMs = 300 } = {},
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceAppTime(settleMs)
}

export function typeText(label: string | RegExp, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text)
}
