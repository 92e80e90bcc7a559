import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the enabled control, presses it, and lets the work that it starts settle. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler is not awaited: it can be waiting for a dialog that the test answers next.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
