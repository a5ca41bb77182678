import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'tab', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
