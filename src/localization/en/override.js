import {
  MAX_OVERRIDES_PER_DAY,
  OVERRIDE_PHRASE,
  OVERRIDE_SECONDS,
} from 'domain/override';
import common from './common';
import time from './time';

const DURATION = common.formatMinutes(OVERRIDE_SECONDS / 60);

export default {
  title: 'Emergency Override',
  headline: 'Need your apps now?',
  message: `Open them for ${DURATION}.\nYour balance stays the same.`,
  formatRemainingCount: count =>
    `${count} of ${MAX_OVERRIDES_PER_DAY} left today`,
  duration: time.formatTimeLeft(OVERRIDE_SECONDS),
  used: 'Used',
  phraseLabel: `Type "${OVERRIDE_PHRASE}" to unlock`,
  unlock: `Unlock for ${DURATION}`,
  unlocked: `Your apps are open for ${DURATION}`,

  runningTitle: 'Your apps are open',
  runningMessage: 'The override ends by itself,\neven if you close Foxleaf.',
  formatCountdownLabel: seconds => `${time.formatTimeLeft(seconds)} left`,

  exhaustedTitle: "That's all for today",
  formatExhaustedMessage: resetTime =>
    `You get ${MAX_OVERRIDES_PER_DAY} new overrides\non ${time.formatWeekdayTime(resetTime)}.`,
  strictTitle: 'Strict Mode is on',
  formatStrictMessage: endTime =>
    `Overrides are off until\n${time.formatDateTime(endTime)}.`,
  unverifiedTime: 'Until then, your overrides may come back late.',
  scan: 'Scan a page instead',
  signIn: 'Sign in to earn time',
};
