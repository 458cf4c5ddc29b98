import pluralize from 'localization/pluralize';

export default {
  appName: 'Foxleaf',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  openSettings: 'Open Settings',
  retry: 'Retry',
  save: 'Save',
  terms: 'Terms of Use',
  privacy: 'Privacy Policy',
  continueWithApple: 'Continue with Apple',
  continueWithGoogle: 'Continue with Google',
  formatCharacterCount: (count, maxCount) => `${count}/${maxCount}`,
  formatDays: count => pluralize(count, 'day', 'days'),
  formatMinutes: count => pluralize(count, 'minute', 'minutes'),
  formatPages: count => pluralize(count, 'page', 'pages'),
};
