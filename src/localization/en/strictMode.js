import common from './common';
import time from './time';

export default {
  title: 'Strict Mode',
  headline: 'Only reading\nopens your apps',
  duration: 'Duration',
  formatDayUnit: dayCount => (dayCount === 1 ? 'day' : 'days'),
  formatPremiumOption: dayCount => `${common.formatDays(dayCount)}, Premium`,

  noOverrides: 'No emergency overrides',
  noRemovals: 'Apps can be added, not removed',
  staysOnUntil: 'Stays on until',
  endsOverride: 'Your running override ends now',

  start: {
    formatLabel: dayCount => `Lock in for ${common.formatDays(dayCount)}`,
    formatQuestion: dayCount => `Lock in for ${common.formatDays(dayCount)}?`,
    confirm: 'Lock in',
    success: 'Strict Mode is on',
  },
  extend: {
    formatLabel: dayCount => `Extend by ${common.formatDays(dayCount)}`,
    formatQuestion: dayCount => `Add ${common.formatDays(dayCount)}?`,
    confirm: 'Extend',
    success: 'Strict Mode extended',
  },
  irreversibleNote: "You can't turn this off early.",
  premiumNote: 'More than 1 day needs Premium.',
  freeExtensionNote: 'Free in the last 24 hours, or now with Premium.',
  formatNewEnd: endTime => `New end: ${time.formatDateTime(endTime)}`,

  formatConfirmationMessage: endTime =>
    `Foxleaf won't let you turn it off until\n${time.formatDateTime(endTime)}.`,
  cancel: 'Not yet',

  active: 'Locked in',
  timeLeft: 'Time left',
  addApps: 'Add apps',
  additionsTitle: 'Add time or apps',
  unverifiedTime: 'Until then, Strict Mode may run longer than you chose.',
  unverifiedEndTime: 'Until then, the end time shown may be off.',
};
