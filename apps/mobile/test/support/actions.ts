import { fireEvent, screen } from '@testing-library/react-native';

import { codeFor } from './server';

/** Presses a control, once it is there and enabled. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Replaces the text of a field, once it is there. */
export async function fillIn(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(title: string) {
  await press(new RegExp(`^${title}, tab`));
}

/** From Sign-in, goes as far as the code field. */
export async function askForCode(email: string) {
  await fillIn('E-mail', email);
  await press('Send code');
  await screen.findByLabelText('Code');
}

export async function signInAs(email: string) {
  await askForCode(email);
  await fillIn('Code', await codeFor(email));
}
