import {MAX_DAILY_GOAL_PAGES, MIN_DAILY_GOAL_PAGES} from 'domain/streak';
import pluralize from 'localization/pluralize';
import common from './common';
import paywall from './paywall';
import time from './time';

const DELETION_PHRASE = 'delete';

export default {
  title: 'Settings',
  formatCompanionSummary: totalPages =>
    totalPages > 0
      ? `${common.formatPages(totalPages)} read together`
      : 'Ready for your first page',

  notifications: {
    title: 'Notifications are off',
    message: "You won't be told when your time is nearly up.",
    request: 'Turn on',
  },

  blocking: {
    title: 'Blocking',
    blockedApps: 'Blocked apps',
    addOnly: 'Adding only',
    permissions: 'Permissions',
    permissionsApproved: 'All set',
    permissionsMissing: 'Needs attention',
    strictModeOff: 'Lock in, with no overrides',
    formatStrictModeOn: seconds =>
      `${time.formatTimeLeft(seconds)} left.\nIt can't be turned off early.`,
    extend: 'Extend Strict Mode',
    formatStrictModeEnd: endTime => `Ends ${time.formatDateTime(endTime)}`,
  },

  reading: {
    title: 'Reading',
    dailyGoal: 'Daily goal',
    goalMessage: 'Your new goal applies from today.',
    goalLabel: 'Pages a day',
    goalRange: `${MIN_DAILY_GOAL_PAGES} to ${MAX_DAILY_GOAL_PAGES} pages`,
    decrease: 'One page fewer',
    increase: 'One page more',
    formatEarnings: seconds => `Earns ${time.formatTimeLeft(seconds)} a day`,
  },

  subscription: {
    title: 'Subscription',
    premium: 'Foxleaf Premium',
    active: 'Active',
    formatActive: expiresAt => `Active until ${time.formatDate(expiresAt)}`,
    free: 'Free plan',
    freeLimits: 'One book, one-day Strict Mode',
    formatExpired: expiresAt =>
      `Premium ended ${time.formatDate(expiresAt)}. Your books and history are still here.`,
    upgrade: 'Upgrade to Premium',
    upgradeBenefits: 'More books, longer Strict Mode and a month of charts',
    manage: 'Manage subscription',
    restoreOffline: 'Connect to restore',
  },

  privacy: {
    title: 'Privacy',
    noteTitle: 'Your reading stays on this phone',
    note: "Pages, minutes and blocked apps are never uploaded, and each photo is deleted once it's read.",
  },

  account: {
    title: 'Account',
    providers: {
      apple: 'Signed in with Apple',
      google: 'Signed in with Google',
      email: 'Signed in with email',
    },
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      "Your reading data stays on this phone. Blocking and Strict Mode continue, and you'll need to sign in to earn more time.",
    confirmSignOut: 'Yes, sign out',
    cancelSignOut: 'Stay signed in',
  },

  deletion: {
    title: 'Delete account',
    headline: "This can't be undone",
    message: 'Your account is erased, along with:',
    formatHistoryLoss: (bookCount, totalPages) =>
      `${pluralize(bookCount, 'book', 'books')}, ${common.formatPages(totalPages)} and your streaks`,
    formatBalanceLoss: seconds =>
      `Your balance of ${time.formatTimeLeft(seconds)}`,
    formatCompanionLoss: name => `${name}, your fox`,
    blockingLoss: 'All blocking and Strict Mode',
    billingTitle: 'Store billing continues',
    formatBillingNote: store =>
      `If you have a subscription, cancel it in ${paywall.storeNames[store]} first.`,
    phrase: DELETION_PHRASE,
    phraseLabel: `Type "${DELETION_PHRASE}" to confirm`,
    confirm: 'Delete account and data',
    offline: "You're offline. Connect to delete your account.",
    deferredTitle: 'Nothing was deleted yet',
    deferredMessage:
      'Your request is saved. Foxleaf will finish deleting your account and data when it can connect.',
    sessionExpired:
      'Nothing was deleted. Sign in again to delete your account.',
    deleted: 'Your account and data are deleted',
  },
};
