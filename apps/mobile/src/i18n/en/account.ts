export const account = {
  title: 'Account',
  name: {
    change: 'Change name',
    label: 'Display name',
    hint: 'Others see this name, never your address.',
    invalid: 'Enter a name of 1 to {{max}} characters.',
  },
  unconfirmed: {
    message: 'Your address is not confirmed yet.',
    action: 'Confirm',
  },
  language: 'Language',
  password: {
    set: 'Set a password',
    change: 'Change password',
    label: 'New password',
    hint: 'At least {{min}} characters.',
    saved: 'Password saved.',
  },
  blocked: 'Blocked people',
  credits: 'Sound credits',
  signOut: {
    label: 'Sign out',
    unsentTitle: 'Sign out with unsent edits?',
    unsent_one: '{{count}} edit has not reached the server. Signing out deletes it.',
    unsent_other: '{{count}} edits have not reached the server. Signing out deletes them.',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  signOutEverywhere: {
    label: 'Sign out everywhere',
    title: 'Sign out on every device?',
    message: 'You will have to sign in again on each one, this phone included.',
    confirm: 'Sign out on every device',
  },
  delete: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your uploads, your exports and the songs that you made alone are deleted. A song made with others passes to whoever joined first, and shared samples that songs use stay, without your name. This cannot be undone.',
    confirm: 'Delete my account for good',
    done: 'Your account was deleted.',
  },
};
