import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with name and role, then presses it. */
export async function pressControl(name, role = 'button') {
    await userEvent.press(await screen.findByRole(role, { name }));
}
