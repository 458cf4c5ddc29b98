import time from './time';

export default {
  title: 'One quick question',
  formatReward: seconds => `+${time.formatTimeLeft(seconds)}`,

  /** Keyed by the question's kind. */
  prompts: {
    cloze: 'Which word is missing?',
    wordRecall: 'Which word appeared on this page?',
  },
  firstAttempt: 'First of two tries',
  secondAttempt: "Not quite. Here's one more try",
  spokenBlank: 'blank',
  recallHint: 'Only one of these was on the page you just read.',
  incorrect: 'Not quite',

  /** Keyed by the outcome of the last answer. */
  results: {
    failed: {
      title: 'Read it again and rescan.',
      message: 'No minutes this time, but the page can still earn them.',
    },
    alreadyAnswered: {
      title: 'Your answer is already saved',
      message: 'Any minutes it earned are in your balance.',
    },
  },
  rescan: 'Scan again',
};
