import { fireEvent, screen } from '@testing-library/react-native';

import { PASSWORD } from './person.ts';

const CONTROL_ROLES = /^(button|checkbox|link|radio|switch|tab|togglebutton)$/;

/** Waits until a control of that accessible name can be pressed, then presses it. */
export async function tap(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(CONTROL_ROLES, { name, disabled: false }));
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Does what a screen reader's user would: `increment` a slider, or `longpress` a note. */
export async function perform(label: string | RegExp, actionName: string): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function signInWithPassword(email: string, password = PASSWORD): Promise<void> {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Continue');
}

export async function chooseName(name: string): Promise<void> {
  await type('Display name', name);
  await tap('Start making music');
}
