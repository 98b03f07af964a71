import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** Waits for the control with this accessible name and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function pressDialogButton(name: string) {
  const dialog = await screen.findByTestId('confirm-dialog');
  await act(async () => fireEvent.press(within(dialog).getByRole('button', { name })));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
