import pluralize from 'localization/pluralize';
import common from './common';
import time from './time';

const stageNames = ['Dreamer', 'Kit', 'Reader', 'Explorer', 'Scholar', 'Sage'];

// Rounds down, so that the label never promises more than the balance.
const formatBalanceLeft = seconds =>
  seconds < 60
    ? `${seconds} sec`
    : time.formatTimeLeft(seconds - (seconds % 60));

export default {
  books: 'Books',
  progress: 'Progress',
  settings: 'Settings',
  scanPage: 'Scan Page',
  scanNextPage: 'Scan next page',

  locked: 'Apps locked',
  paused: 'Blocking paused',
  formatUnlocked: seconds => `Unlocked – ${formatBalanceLeft(seconds)} left`,
  formatOverrideRunning: seconds =>
    `Override – ${time.formatCountdown(seconds)} left`,
  formatBalanceLabel: seconds =>
    `Balance: ${common.formatMinutes(Math.floor(seconds / 60))}, ${pluralize(seconds % 60, 'second', 'seconds')}`,
  formatEarningRate: seconds =>
    `One page opens your apps for ${time.formatTimeLeft(seconds)}`,
  formatSpendingScope: ({applicationCount, categoryCount, webDomainCount}) =>
    categoryCount > 0 || webDomainCount > 0
      ? 'to spend in your apps'
      : `to spend in ${pluralize(applicationCount, 'app', 'apps')}`,
  balanceSaved: 'saved for later',

  stageNames,
  fullyGrown: 'Fully grown',
  formatCompanion: (name, stage) => `${name} · ${stageNames[stage]}`,
  formatPagesToGrow: count => `${common.formatPages(count)} to grow`,
  formatStageReached: (name, stage) => `Meet ${name} the ${stageNames[stage]}!`,

  today: 'Today',
  formatGoal: goalPages => `of ${common.formatPages(goalPages)}`,
  formatGoalReached: streakLength => `Goal met! ${streakLength}-day streak`,
  streak: 'Streak',
  formatStreakUnit: count => (count === 1 ? 'day' : 'days'),
  formatStatLabel: (title, value, unit) => `${title}: ${value} ${unit}`,

  addBookTitle: "Add the book you're reading",
  addBookMessage: 'Any printed book works',
  formatBookLabel: (title, details) => `Current book: ${title}, ${details}`,
  formatBookDetails: ({author, pageCount}) =>
    [author, common.formatPages(pageCount)].filter(Boolean).join(' · '),

  formatOverrideLink: count =>
    `Emergency Override · ${count === 0 ? 'none' : count} left`,
  formatStrictUntil: endTime => `Strict Mode until ${endTime}`,
  formatStrictTimeLeft: seconds => `${time.formatTimeLeft(seconds)} left`,

  deletionDeferredTitle: 'Your account is being deleted',
  revokedTitle: 'Blocking is paused',
  revokedMessages: {
    ios: 'Screen Time access is off, so your apps stay open.',
    android: 'A permission is off, so your apps stay open.',
  },
  revokedAction: 'Turn blocking on',
  voidedTitle: 'Choose your apps again',
  voidedMessage: 'Your phone forgot the list while access was off.',
  voidedAction: 'Choose apps',
  stoppedTitle: 'Blocking has stopped',
  stoppedMessage: 'Your phone interrupted it. Your minutes are safe.',
  stoppedAction: 'Restart blocking',
  repairFailedMessage:
    "That didn't work. Restart your phone, then open Foxleaf again.",
};
