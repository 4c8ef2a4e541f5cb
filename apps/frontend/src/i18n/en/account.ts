export const account = {
  title: 'Signed in',
  section: 'Account',
  withApple: 'With Apple',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    synced: 'Your journal is synced. It will be removed from this device and come back when you sign in.',
    unsentTitle: 'Sign out with unsynced work?',
    unsent_one: '{{count}} change has not been synced.',
    unsent_other: '{{count}} changes have not been synced.',
    draft: 'You have an unfinished draft.',
    kept: 'Your journal will stay on this device, and open only when you sign in here again.',
  },
  delete: {
    label: 'Delete account',
    title: 'This can’t be undone',
    text: 'Your entries, everything else you saved and your sign-in are erased from our server and this device now, and from your other devices when they next connect.',
    export: 'Export a copy first',
    subscription:
      'This does not cancel Premium. If you subscribe, cancel it in the App Store or Google Play.',
    word: 'DELETE',
    type: 'Type {{word}} to confirm',
    confirm: 'Delete my account',
  },
};
